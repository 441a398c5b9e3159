// What HR has recorded about an employee. Details that were left blank are left out.
import { itemOf } from '@staffroom/functions/domain/catalog';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Panel, Text } from '../../../components/kit';
import { WEEKDAYS } from '../../../components/people/WorkWeekBox';
import { useCatalog, useEmployee } from '../../../hooks/session';
import { spacing } from '../../../theme';
import { formatDay, formatWeekday, joinFacts } from '../../../utils/format';

const formatWeek = (week) =>
    WEEKDAYS.filter((weekday) => week.includes(weekday))
        .map((weekday) => formatWeekday(weekday))
        .join(', ');

const DetailsPanel = ({ employee }) => {
    const { t } = useTranslation();
    const manager = useEmployee(employee.managerId).data;
    const details = {
        email: employee.email,
        phone: employee.phone,
        departmentId: itemOf(useCatalog('departments').data, employee.departmentId)?.name,
        managerId:
            manager &&
            joinFacts(
                manager.fullName,
                manager.status !== 'active' && t(`people.standing.${manager.status}`),
            ),
        role: t(`people.roles.${employee.role}`),
        employeeNumber: employee.employeeNumber,
        startDate: employee.startDate && formatDay(employee.startDate),
        workWeek: employee.workWeek && formatWeek(employee.workWeek),
        holidayCalendarId: itemOf(useCatalog('holidays').data, employee.holidayCalendarId)?.name,
    };
    return (
        <Panel title={t('people.detail.details')}>
            {Object.entries(details).map(([field, value]) =>
                value ? (
                    <View key={field} style={styles.detail}>
                        <Text tone="muted">{t(`people.fields.${field}`)}</Text>
                        <Text selectable variant="strong" style={styles.value}>
                            {value}
                        </Text>
                    </View>
                ) : null,
            )}
        </Panel>
    );
};

const styles = StyleSheet.create({
    // A long address drops to a line of its own instead of breaking in the middle.
    detail: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.lg,
        padding: spacing.lg,
    },
    value: { maxWidth: '100%' },
});

export default DetailsPanel;
