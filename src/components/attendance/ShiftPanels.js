// A day's shifts, each with its events. An event that was corrected stays, under the one that replaced it,
// and the events of removed shifts come last.
import { useTranslation } from 'react-i18next';
import { Panel } from '../kit';
import EventRow from './EventRow';

const rankOf = ({ type, replacedBy }) => (type === 'in' ? 0 : 2) + (replacedBy ? 1 : 0);

const ShiftPanels = ({ shifts, events, onCorrect }) => {
    const { t } = useTranslation();
    const removed = events
        .filter(({ shiftId, replacedBy }) => replacedBy && !shifts.some(({ id }) => id === shiftId))
        .sort((a, b) => a.at - b.at || rankOf(a) - rankOf(b));
    return (
        <>
            {shifts.map((shift, index) => (
                <Panel
                    key={shift.id}
                    title={t('attendance.day.shift', { count: shifts.length, number: index + 1 })}
                    action={
                        onCorrect
                            ? { label: t('attendance.day.correct'), onPress: () => onCorrect(shift.id) }
                            : null
                    }
                >
                    {events
                        .filter(({ shiftId }) => shiftId === shift.id)
                        .sort((a, b) => rankOf(a) - rankOf(b) || a.at - b.at)
                        .map((event) => (
                            <EventRow key={event.id} event={event} />
                        ))}
                </Panel>
            ))}
            {removed.length > 0 ? (
                <Panel title={t('attendance.removal.list')}>
                    {removed.map((event) => (
                        <EventRow key={event.id} isRemoved event={event} />
                    ))}
                </Panel>
            ) : null}
        </>
    );
};

export default ShiftPanels;
