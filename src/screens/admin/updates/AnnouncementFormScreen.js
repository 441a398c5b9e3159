// Writing an announcement, or editing the one named by `id`.
import { reachOf } from '@staffroom/functions/domain/updates/announcements';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormField, FormPage, FormText, Page, QueryState, Text } from '../../../components/kit';
import DepartmentBox from '../../../components/people/DepartmentBox';
import { useAnnouncement, useAnnouncementForm } from '../../../hooks/announcements';
import { useCatalog } from '../../../hooks/session';

const AnnouncementForm = ({ existing, onDone }) => {
    const { t } = useTranslation();
    const form = useAnnouncementForm(existing, onDone);
    const chosen = useWatch({ control: form.control, name: 'audienceDepartmentIds' });
    const departments = useCatalog('departments').data;
    const headcount = useCatalog('headcount').data;
    return (
        <FormPage
            form={form}
            title={t(existing ? 'updates.form.editTitle' : 'updates.write')}
            submitLabel={t(existing ? 'common.save' : 'updates.form.publish')}
            summary={
                headcount ? (
                    <Text variant="detail" centered aria-live="polite">
                        {t('updates.form.reach', { count: reachOf(chosen, { departments, headcount }) })}
                    </Text>
                ) : null
            }
        >
            <FormText form={form} name="title" label={t('updates.form.title')} next="body" />
            <FormText
                multiline
                form={form}
                name="body"
                label={t('updates.form.body')}
                inputStyle={styles.body}
            />
            <FormField
                multiple
                as={DepartmentBox}
                form={form}
                name="audienceDepartmentIds"
                label={t('updates.form.audience')}
                placeholder={t(chosen.length > 0 ? 'updates.deletedDepartment' : 'updates.everyone')}
                hint={t('updates.form.audienceHint')}
                // A deleted department cannot be unticked, so it goes with the next change to the audience.
                value={chosen.filter((id) => departments?.items[id])}
            />
        </FormPage>
    );
};

const EditForm = ({ id, onDone }) => {
    const { t } = useTranslation();
    const query = useAnnouncement(id);
    return query.data ? (
        <AnnouncementForm existing={query.data} onDone={onDone} />
    ) : (
        <Page title={t('updates.form.editTitle')}>
            <QueryState query={query} empty={{ icon: 'bullhorn-outline', title: t('updates.gone') }} />
        </Page>
    );
};

const AnnouncementFormScreen = ({ navigation, route }) => {
    const Form = route.params?.id ? EditForm : AnnouncementForm;
    return <Form id={route.params?.id} onDone={() => navigation.goBack()} />;
};

const styles = StyleSheet.create({
    body: { minHeight: 200 },
});

export default AnnouncementFormScreen;
