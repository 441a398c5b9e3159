// HR's search for one employee. Unlike the directory, it can find people who are not active.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEmployeeSearch } from '../../hooks/employees';
import { spacing } from '../../theme';
import { BottomSheet, PanelList, SearchBox } from '../kit';
import EmployeeRow from './EmployeeRow';

const EmployeeSheet = ({ statuses, exceptId, onPick, ...sheet }) => {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const employees = useEmployeeSearch({ search, statuses });
    return (
        <BottomSheet tall {...sheet}>
            <SearchBox label={t('common.search')} onSearch={setSearch} style={styles.search} />
            <View style={styles.list}>
                <PanelList
                    query={employees}
                    scrollsToTopOn={search}
                    items={employees.data?.filter(({ id }) => id !== exceptId)}
                    empty={{ icon: 'magnify', title: t('common.noMatches') }}
                    renderRow={(employee) => (
                        <EmployeeRow
                            employee={employee}
                            chevron={false}
                            onPress={() => onPick(employee.id)}
                        />
                    )}
                />
            </View>
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    search: { marginHorizontal: spacing.lg },
    list: { flex: 1, flexBasis: 0, overflow: 'hidden' },
});

export default EmployeeSheet;
