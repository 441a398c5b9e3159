// One event: when, where or by whom it was recorded, and its note.
import { coordinatesText } from '@staffroom/functions/domain/attendance/coordinates';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { accuracyText, stampTime } from '../../utils/attendanceText';
import { joinFacts, unbroken } from '../../utils/format';
import { ListRow, Text } from '../kit';
import FlagLabels from './FlagLabels';

export const EVENT_ICONS = { in: 'login', out: 'logout' };

const EventRow = ({ event, isRemoved }) => {
    const { t } = useTranslation();
    const { type, siteName, editorName, unconfirmed, replacedBy, note } = event;
    const flags = [
        event.offsite && 'offsite',
        event.mocked && 'mocked',
        replacedBy ? !isRemoved && 'replaced' : unconfirmed && 'unconfirmed',
    ].filter(Boolean);
    return (
        <ListRow
            icon={EVENT_ICONS[type]}
            title={t(`attendance.event.${type}`)}
            subtitle={joinFacts(
                siteName,
                editorName && t('attendance.event.correctedBy', { name: editorName }),
                unconfirmed && t('attendance.event.givenLater'),
            )}
            tone={replacedBy ? 'faint' : undefined}
            below={
                <>
                    {note ? <Text variant="detail">{t('attendance.quoted', { text: note })}</Text> : null}
                    {event.lat === null ? null : (
                        <Text variant="caption">
                            {joinFacts(coordinatesText(event), unbroken(accuracyText(event)))}
                        </Text>
                    )}
                    <FlagLabels flags={flags} employeeId={event.employeeId} />
                </>
            }
            trailing={
                <Text
                    variant="strong"
                    tabular
                    tone={replacedBy ? 'faint' : 'text'}
                    style={replacedBy && styles.replaced}
                >
                    {stampTime(event, event.day)}
                </Text>
            }
        />
    );
};

const styles = StyleSheet.create({
    replaced: { textDecorationLine: 'line-through' },
});

export default EventRow;
