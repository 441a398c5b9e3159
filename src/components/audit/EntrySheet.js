// All that an audit entry says, with each field as it was before and after.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { aboutText, changeTexts, kindText } from '../../utils/auditText';
import { formatMoment } from '../../utils/format';
import { BottomSheet, Panel, Text } from '../kit';

const Facts = ({ title, facts }) => (
    <Panel title={title}>
        {facts.map(({ name, value }) =>
            value ? (
                <View key={name} accessible role="group" aria-label={`${name}: ${value}`} style={styles.fact}>
                    <Text tone="muted" style={styles.name}>
                        {name}
                    </Text>
                    <Text style={styles.value}>{value}</Text>
                </View>
            ) : null,
        )}
    </Panel>
);

const EntrySheet = ({ entry, onClose }) => {
    const { t } = useTranslation();
    const factsOf = (parts) =>
        Object.entries(parts).map(([part, value]) => ({ name: t(`audit.parts.${part}`), value }));
    const changes = changeTexts(entry);
    const about = factsOf({
        subject: entry.subjectName,
        label: aboutText(entry),
        actor: entry.actorName,
        at: formatMoment(entry.at, entry.utcOffset),
        reason: entry.reason,
    });
    return (
        <BottomSheet title={kindText(entry.kind)} onClose={onClose}>
            <View tabIndex={0} style={styles.panels}>
                <Facts facts={about} />
                {entry.isEdit
                    ? changes.map(({ name, ...sides }) => (
                          <Facts key={name} title={name} facts={factsOf(sides)} />
                      ))
                    : changes.length > 0 && <Facts title={t('audit.parts.changes')} facts={changes} />}
            </View>
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    panels: { gap: spacing.lg },
    fact: {
        flexDirection: 'row',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    name: { flex: 1 },
    value: { flex: 2 },
});

export default EntrySheet;
