import { useTranslation } from 'react-i18next';
import { Page, Placeholder } from '../../../components/kit';

const ConversationsScreen = () => {
    const { t } = useTranslation();
    return (
        <Page title={t('common.tabs.Chat')}>
            <Placeholder title={t('common.nothingYet')} />
        </Page>
    );
};

export default ConversationsScreen;
