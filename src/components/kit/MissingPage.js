// Stands in for a record's screen while its query has no answer, and once the answer is that it is gone.
import { useTranslation } from 'react-i18next';
import Page from './Page';
import Placeholder from './Placeholder';
import QueryState, { gonePlaceholder } from './QueryState';

const MissingPage = ({ query, ...page }) => {
    const { t } = useTranslation();
    return (
        <Page {...page}>
            <QueryState query={query}>{() => <Placeholder {...gonePlaceholder(t)} />}</QueryState>
        </Page>
    );
};

export default MissingPage;
