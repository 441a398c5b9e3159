// The way to the inbox, with what waits in it. Draws nothing for someone who approves nothing.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWaiting } from '../../hooks/approvals';
import { joinFacts } from '../../utils/format';
import { CountBadge, ListRow, Panel } from '../kit';

/** `heading` stands over it while something waits. The inbox opens on `kind`, if any of that kind waits. */
const InboxRow = ({ heading, kind: firstKind }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { isKnown, hasInbox, counts, total } = useWaiting();
    if (!hasInbox) {
        return null;
    }
    const facts = Object.entries(counts)
        .sort()
        .map(([kind, count]) => count > 0 && t(`approvals.kinds.${kind}.count`, { count }));
    return (
        <Panel title={total > 0 ? heading : null}>
            <ListRow
                icon="checkbox-marked-circle-outline"
                title={t('approvals.title')}
                subtitle={isKnown && total === 0 ? t('approvals.empty.pending.title') : joinFacts(...facts)}
                trailing={<CountBadge count={total} />}
                onPress={() =>
                    navigation.navigate('Approvals', counts[firstKind] > 0 ? { kind: firstKind } : {})
                }
            />
        </Panel>
    );
};

export default InboxRow;
