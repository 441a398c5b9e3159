// A request in the inbox. With `onSelect` it has a box to tick, for approving several at once.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { formatInstant, joinFacts } from '../../utils/format';
import { Icon, ListRow, Tappable, Text } from '../kit';
import PersonPortrait from '../people/PersonPortrait';
import ApprovalStatus from './ApprovalStatus';
import { KINDS } from './kinds';

const Standing = ({ approval: { kind, status, submittedAt, ownerName }, showsOwner }) => {
    const { t } = useTranslation();
    const sent = t('approvals.sent', { when: formatInstant(submittedAt, 'short') });
    const owner = ownerName ? t('approvals.with', { name: ownerName }) : t('approvals.withHr');
    return (
        <>
            <Text variant="caption">
                {joinFacts(t(`approvals.kinds.${kind}.name`), sent, showsOwner && owner)}
            </Text>
            {status === 'pending' ? null : <ApprovalStatus status={status} />}
        </>
    );
};

const ApprovalRow = ({ approval, showsOwner, isSelected, onSelect, onOpen }) => {
    const { t } = useTranslation();
    const summary = KINDS[approval.kind].summarize(approval);
    return (
        <View style={styles.row}>
            <View style={styles.request}>
                <ListRow
                    leading={<PersonPortrait person={approval} />}
                    title={approval.fullName}
                    subtitle={summary}
                    lines={3}
                    below={<Standing approval={approval} showsOwner={showsOwner} />}
                    chevron={!onSelect}
                    style={onSelect && styles.besideBox}
                    onPress={onOpen}
                />
            </View>
            {onSelect ? (
                <Tappable
                    role="checkbox"
                    aria-checked={isSelected}
                    aria-label={t('approvals.several.select', { name: approval.fullName, summary })}
                    onPress={onSelect}
                    style={styles.box}
                >
                    <Icon
                        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                        size={24}
                        tone={isSelected ? 'accent' : 'faint'}
                    />
                </Tappable>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    request: { flex: 1 },
    besideBox: { paddingRight: spacing.xs },
    box: { width: sizes.row, alignItems: 'center', justifyContent: 'center' },
});

export default ApprovalRow;
