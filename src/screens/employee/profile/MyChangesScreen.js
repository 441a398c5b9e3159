// Who changed one's own records, and how.
import { useTranslation } from 'react-i18next';
import EntriesPage from '../../../components/audit/EntriesPage';
import { useOwnChanges } from '../../../hooks/audit';

const MyChangesScreen = () => {
    const { t } = useTranslation();
    return (
        <EntriesPage
            title={t('audit.own.title')}
            query={useOwnChanges()}
            empty={{ icon: 'history', title: t('audit.own.empty'), message: t('audit.own.emptyHint') }}
        />
    );
};

export default MyChangesScreen;
