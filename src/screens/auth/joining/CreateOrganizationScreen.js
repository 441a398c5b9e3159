// Founds an organization and signs its first HR admin in.
import { useTranslation } from 'react-i18next';
import { FormPage, FormText } from '../../../components/kit';
import WorkingTimeFields from '../../../components/people/WorkingTimeFields';
import { useNewOrganizationForm } from '../../../hooks/joining';

const CreateOrganizationScreen = () => {
    const { t } = useTranslation();
    const form = useNewOrganizationForm();
    return (
        <FormPage
            form={form}
            title={t('people.organization.new')}
            submitLabel={t('people.organization.create')}
        >
            <FormText
                form={form}
                name="name"
                next="fullName"
                label={t('people.organization.name')}
                autoCapitalize="words"
            />
            <FormText
                form={form}
                name="fullName"
                label={t('people.organization.founder')}
                hint={t('people.organization.founderHint')}
                autoComplete="name"
                autoCapitalize="words"
            />
            <WorkingTimeFields form={form} />
        </FormPage>
    );
};

export default CreateOrganizationScreen;
