// One's own attendance rate for the month, which leads to its days.
import { useNavigation } from '@react-navigation/native';
import { monthOf } from '@staffroom/functions/domain/days';
import { useTranslation } from 'react-i18next';
import { useAttendanceMonth } from '../../hooks/attendance';
import { useAccount, useToday } from '../../hooks/session';
import { formatMonth, joinFacts } from '../../utils/format';
import { ListRow, Panel, QueryState, Text } from '../kit';
import Ring from './Ring';

const AttendanceInsight = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { employeeId } = useAccount();
    const month = monthOf(useToday());
    const daysOf = ({ daysAttended, daysAbsent }) =>
        joinFacts(
            t('updates.insights.attended', { count: daysAttended }),
            daysAbsent > 0 && t('updates.insights.absent', { count: daysAbsent }),
        );
    return (
        <Panel>
            <QueryState compact query={useAttendanceMonth({ employeeId, month })}>
                {(summary) => (
                    <ListRow
                        leading={<Ring fraction={summary.rate} />}
                        title={t('updates.insights.attendance')}
                        subtitle={
                            summary.rate === null ? t('updates.insights.noWorkingDay') : daysOf(summary)
                        }
                        below={<Text variant="caption">{formatMonth(month)}</Text>}
                        onPress={() => navigation.popTo('Tabs', { screen: 'Attendance' })}
                    />
                )}
            </QueryState>
        </Panel>
    );
};

export default AttendanceInsight;
