import { useTranslation } from 'react-i18next';
import { Page, Placeholder } from '../../../components/kit';

const DirectoryScreen = () => {
    const { t } = useTranslation();
    return (
        <Page title={t('common.tabs.Directory')}>
            <Placeholder title={t('common.nothingYet')} />
        </Page>
    );
};

export default DirectoryScreen;
