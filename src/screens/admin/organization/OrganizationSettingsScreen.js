// The organization's name, time zone and work week.
import { useTranslation } from 'react-i18next';
import { Callout, FormPage, FormText, MissingPage } from '../../../components/kit';
import WorkingTimeFields from '../../../components/people/WorkingTimeFields';
import { useSettingsForm } from '../../../hooks/organization';
import { useOrganization } from '../../../hooks/session';

const SettingsForm = ({ title, organization, onDone }) => {
    const { t } = useTranslation();
    const form = useSettingsForm(organization, onDone);
    return (
        <FormPage form={form} title={title}>
            <FormText last form={form} name="name" label={t('people.organization.name')} />
            <WorkingTimeFields form={form} />
            <Callout message={t('people.organization.fromNowOn')} />
        </FormPage>
    );
};

const OrganizationSettingsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const organization = useOrganization();
    const title = t('people.organization.settings');
    return organization.data ? (
        <SettingsForm title={title} organization={organization.data} onDone={navigation.goBack} />
    ) : (
        <MissingPage title={title} query={organization} />
    );
};

export default OrganizationSettingsScreen;
