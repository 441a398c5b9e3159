// Draws a screen once the employee with the route's `id` has loaded, and until then says why it has not.
import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Page, QueryState } from '../../../components/kit';
import { useEmployee } from '../../../hooks/employees';

const WithEmployee = ({ title, page: LoadedPage }) => {
    const { t } = useTranslation();
    const employee = useEmployee(useRoute().params.id);
    return employee.data ? (
        <LoadedPage key={employee.data.id} title={title} employee={employee.data} />
    ) : (
        <Page title={title}>
            <QueryState query={employee} empty={{ title: t('common.refusals.notFound') }} />
        </Page>
    );
};

export default WithEmployee;
