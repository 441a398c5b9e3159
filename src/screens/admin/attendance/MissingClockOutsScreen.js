// Every past day that still lacks a confirmed clock-out, oldest first.
import { openShiftOf } from '@staffroom/functions/domain/attendance/clock';
import { useTranslation } from 'react-i18next';
import { ListPage, ListRow, StatusLabel } from '../../../components/kit';
import PersonPortrait from '../../../components/people/PersonPortrait';
import { usePeopleMissingClockOuts } from '../../../hooks/teamAttendance';
import { useToday } from '../../../hooks/session';
import { stampTime } from '../../../utils/attendanceText';
import { formatDay } from '../../../utils/format';

const gapsOf = (people, today) =>
    people
        .flatMap((person) =>
            person.clock.unsettledDays.map((day) => ({ id: `${person.id} ${day}`, person, day })),
        )
        .filter(({ day }) => day < today)
        .sort((a, b) => a.day.localeCompare(b.day));

const GapRow = ({ person, day, onPress }) => {
    const { t } = useTranslation();
    const open = person.clock.day === day && openShiftOf(person.clock);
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
            renderRow={({ person, day }) => (
                <GapRow
                    person={person}
                    day={day}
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
