// HR's choice of one employee. Unlike the directory, it also finds people who have yet to accept.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEmployee, useEmployeeSearch } from '../../hooks/employees';
import { spacing } from '../../theme';
import { BottomSheet, PanelList, PickerBox, SearchBox } from '../kit';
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

const EmployeeBox = ({ value, statuses = ['active', 'invited'], exceptId, onChange, ...box }) => {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const picked = useEmployee(value).data;
    const pick = (employeeId) => {
        setIsOpen(false);
        onChange(employeeId);
    };
    return (
        <>
            <PickerBox
                text={value ? (picked?.fullName ?? t('common.loading')) : null}
                onOpen={() => setIsOpen(true)}
                onClear={() => onChange(null)}
                {...box}
            />
            {isOpen ? (
                <EmployeeSheet
                    title={box.label}
                    statuses={statuses}
                    exceptId={exceptId}
                    onPick={pick}
                    onClose={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
};

const styles = StyleSheet.create({
    search: { marginHorizontal: spacing.lg },
    list: { flex: 1, flexBasis: 0, overflow: 'hidden' },
});

export default EmployeeBox;
