// How one person stands today.
import { presenceOf } from '@staffroom/functions/domain/attendance/clock';
import { flagsOf } from '@staffroom/functions/domain/attendance/shifts';
import { spanText } from '../../utils/attendanceText';
import { formatDuration, joinFacts, unbroken } from '../../utils/format';
import { ListRow } from '../kit';
import PersonPortrait from '../people/PersonPortrait';
import FlagLabels from './FlagLabels';
import PresenceLabel from './PresenceLabel';

const TeamRow = ({ person, present, leave, onPress }) => {
    const { clock } = person;
    const { status, shifts, worked } = presenceOf(clock, present, leave);
    const hasAttended = status === 'in' || status === 'out';
    const flags = new Set(hasAttended ? flagsOf(clock, present) : []);
    if (status !== 'missingOut' && clock?.unsettledDays.some((day) => day < present.today)) {
        flags.add('missingOut');
    }
    return (
        <ListRow
            leading={<PersonPortrait person={person} />}
            title={person.fullName}
            subtitle={
                hasAttended
                    ? joinFacts(spanText(shifts, present.today), unbroken(formatDuration(worked)))
                    : person.title
            }
            below={
                <FlagLabels flags={[...flags]} employeeId={person.id}>
                    <PresenceLabel status={status} />
                </FlagLabels>
            }
            onPress={onPress}
        />
    );
};

export default TeamRow;
