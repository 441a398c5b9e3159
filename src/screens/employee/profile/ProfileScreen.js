import { useTranslation } from 'react-i18next';
import { Page, Placeholder } from '../../../components/kit';

const ProfileScreen = () => {
    const { t } = useTranslation();
    return (
        <Page title={t('common.tabs.Profile')}>
            <Placeholder title={t('common.nothingYet')} />
        </Page>
    );
};

export default ProfileScreen;
