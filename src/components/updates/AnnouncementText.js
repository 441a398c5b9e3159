// An announcement's title, who wrote it for whom, and its text.
import { itemOf } from '@staffroom/functions/domain/catalog';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../hooks/session';
import { formatMoment, joinFacts } from '../../utils/format';
import { Hairline, LinkedText, Panel, Text } from '../kit';

const AnnouncementText = ({ announcement }) => {
    const { t } = useTranslation();
    const { title, body, authorName, publishedAt, editedAt, audienceDepartmentIds } = announcement;
    const departments = useCatalog('departments', { enabled: Boolean(audienceDepartmentIds) }).data;
    const nameOf = (id) => itemOf(departments, id)?.name ?? t('updates.deletedDepartment');
    const audience = audienceDepartmentIds
        ? departments && audienceDepartmentIds.map(nameOf).join(', ')
        : t('updates.everyone');
    return (
        <Panel padded>
            <Text selectable role="heading" aria-level={2} variant="display">
                {title}
            </Text>
            <View style={styles.facts}>
                <Text variant="label" tone="text">
                    {authorName}
                </Text>
                <Text variant="detail">
                    {joinFacts(formatMoment(publishedAt), editedAt && t('updates.edited'))}
                </Text>
                {audience ? <Text variant="detail">{t('updates.to', { audience })}</Text> : null}
            </View>
            <Hairline inset={0} />
            <LinkedText body={body} style={styles.body} />
        </Panel>
    );
};

const styles = StyleSheet.create({
    facts: { gap: 2 },
    body: { lineHeight: 23 },
});

export default AnnouncementText;
