// Everyone whom HR has added, by name, with a search and a filter by status.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipBar, ListPage, SearchBox, noMatches } from '../../../components/kit';
import EmployeeRow from '../../../components/people/EmployeeRow';
import { useEmployeeSearch, useStatusCounts } from '../../../hooks/employees';
import { formatNumber, joinFacts } from '../../../utils/format';

const STATUSES = ['active', 'invited', 'disabled'];

const EmployeesScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const status = STATUSES.find((each) => each === route.params?.status);
    const employees = useEmployeeSearch({ search, statuses: status && [status] });
    const counts = useStatusCounts();
    const filters = STATUSES.map((value) => ({
        value,
        label: joinFacts(t(`people.list.filters.${value}`), counts && formatNumber(counts[value])),
    }));
    return (
        <ListPage
            title={t('people.list.title')}
            query={employees}
            scrollsToTopOn={joinFacts(status, search)}
            toolbar={
                <>
                    <SearchBox label={t('people.list.search')} onSearch={setSearch} />
                    <ChipBar
                        label={t('people.list.filter')}
                        options={[{ label: t('people.list.filters.all') }, ...filters]}
                        value={status}
                        onChange={(picked) => navigation.setParams({ status: picked })}
                    />
                </>
            }
            empty={
                status && !search
                    ? { icon: 'account-multiple-outline', title: t(`people.list.empty.${status}`) }
                    : noMatches(t)
            }
            renderRow={(employee) => (
                <EmployeeRow
                    employee={employee}
                    onPress={() => navigation.navigate('EmployeeDetail', { id: employee.id })}
                />
            )}
            footer={
                <Button
                    icon="plus"
                    label={t('people.form.add')}
                    onPress={() => navigation.navigate('EmployeeForm')}
                />
            }
        />
    );
};

export default EmployeesScreen;
