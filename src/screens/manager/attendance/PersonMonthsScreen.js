// One person's months, for their manager and HR.
import { useTranslation } from 'react-i18next';
import AttendeeGate from '../../../components/attendance/AttendeeGate';
import MonthView from '../../../components/attendance/MonthView';
import { Page } from '../../../components/kit';
import { useMonthBrowser } from '../../../hooks/attendance';

const Months = ({ employee }) => {
    const { t } = useTranslation();
    const browser = useMonthBrowser(employee.id);
    return (
        <Page title={employee.fullName} subtitle={t('common.tabs.Attendance')} refreshes={browser.query}>
            <MonthView {...browser} />
        </Page>
    );
};

const PersonMonthsScreen = ({ route }) => (
    <AttendeeGate employeeId={route.params.id}>{(employee) => <Months employee={employee} />}</AttendeeGate>
);

export default PersonMonthsScreen;
