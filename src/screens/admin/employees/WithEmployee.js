// Draws a screen once the employee with the route's `id` has loaded, and until then says why it has not.
import { useRoute } from '@react-navigation/native';
import { MissingPage } from '../../../components/kit';
import { useEmployee } from '../../../hooks/session';

const WithEmployee = ({ title, page: LoadedPage }) => {
    const employee = useEmployee(useRoute().params.id);
    return employee.data ? (
        <LoadedPage key={employee.data.id} title={title} employee={employee.data} />
    ) : (
        <MissingPage title={title} query={employee} />
    );
};

export default WithEmployee;
