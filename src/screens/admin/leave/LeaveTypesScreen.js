// The organization's leave types.
import { useTranslation } from 'react-i18next';
import { Button, ListPage, ListRow, StatusLabel } from '../../../components/kit';
import { useLeaveTypes } from '../../../hooks/leave';
import { joinFacts } from '../../../utils/format';

const LeaveTypesScreen = ({ navigation }) => {
    const { t } = useTranslation();
    return (
        <ListPage
            title={t('leave.types.title')}
            query={useLeaveTypes()}
            empty={{
                icon: 'calendar-heart-outline',
                title: t('leave.types.empty'),
                message: t('leave.types.emptyHint'),
            }}
            footer={
                <Button
                    icon="plus"
                    label={t('leave.types.add')}
                    onPress={() => navigation.navigate('LeaveType')}
                />
            }
            renderRow={(type) => (
                <ListRow
                    title={type.name}
                    subtitle={joinFacts(
                        type.uncapped
                            ? t('leave.balance.noLimit')
                            : t('leave.types.perYear', { count: type.annualDays }),
                        type.carryOverCap > 0 && t('leave.types.carries', { days: type.carryOverCap }),
                        type.requiresReason && t('leave.types.fields.requiresReason'),
                    )}
                    trailing={type.retired ? <StatusLabel label={t('leave.types.fields.retired')} /> : null}
                    onPress={() => navigation.navigate('LeaveType', { id: type.id })}
                />
            )}
        />
    );
};

export default LeaveTypesScreen;
