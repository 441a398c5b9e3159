// One audit entry: what happened, to whose record, and who did it.
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/session';
import { aboutText, changesLine, kindText } from '../../utils/auditText';
import { formatTime, joinFacts } from '../../utils/format';
import { ListRow, Text } from '../kit';

const EntryRow = ({ entry, namesSubject, onPress }) => {
    const { t } = useTranslation();
    const isMine = entry.actorId === useAccount().employeeId;
    const actor = isMine ? t('audit.byYou') : t('audit.by', { name: entry.actorName });
    const details = [namesSubject && entry.subjectName, aboutText(entry), entry.isEdit && changesLine(entry)];
    return (
        <ListRow
            title={kindText(entry.kind)}
            below={
                <>
                    {details.filter(Boolean).map((detail, index) => (
                        <Text key={index} variant="detail" numberOfLines={2}>
                            {detail}
                        </Text>
                    ))}
                    <Text variant="caption">{joinFacts(formatTime(entry.at, entry.utcOffset), actor)}</Text>
                </>
            }
            onPress={onPress}
        />
    );
};

export default EntryRow;
