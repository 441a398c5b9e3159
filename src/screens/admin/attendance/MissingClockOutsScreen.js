// Every past day that still lacks a confirmed clock-out, oldest first.
import { missingClockOutsOf } from '@staffroom/functions/domain/attendance/clock';
import { useTranslation } from 'react-i18next';
import { ListPage, ListRow, StatusLabel } from '../../../components/kit';
import PersonPortrait from '../../../components/people/PersonPortrait';
import { useToday } from '../../../hooks/session';
import { usePeopleMissingClockOuts } from '../../../hooks/teamAttendance';
import { stampTime } from '../../../utils/attendanceText';
import { formatDay } from '../../../utils/format';

const gapsOf = (people, today) =>
    missingClockOutsOf(people)
        .filter(({ day }) => day < today)
        .map((gap) => ({ id: `${gap.person.id} ${gap.day}`, ...gap }));

const GapRow = ({ person, day, open, onPress }) => {
    const { t } = useTranslation();
    const label = open
        ? t('attendance.missing.open', { time: stampTime(open.in) })
        : t('attendance.missing.unconfirmed');
    return (
        <ListRow
            leading={<PersonPortrait person={person} />}
            title={person.fullName}
            subtitle={formatDay(day, 'full')}
            below={<StatusLabel tone={open ? 'warning' : 'neutral'} label={label} />}
            onPress={onPress}
        />
    );
};

const MissingClockOutsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const people = usePeopleMissingClockOuts();
    return (
        <ListPage
            title={t('attendance.missing.title')}
            query={people}
            items={gapsOf(people.data ?? [], useToday())}
            renderRow={({ person, day, open }) => (
                <GapRow
                    person={person}
                    day={day}
                    open={open}
                    onPress={() => navigation.navigate('AttendanceDay', { id: day, employeeId: person.id })}
                />
            )}
            empty={{
                icon: 'clock-check-outline',
                tone: 'success',
                title: t('attendance.missing.empty'),
                message: t('attendance.missing.emptyHint'),
            }}
        />
    );
};

export default MissingClockOutsScreen;
