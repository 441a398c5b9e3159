// HR's view of one person's leave, where balances are adjusted and leave is recorded.
import { useTranslation } from 'react-i18next';
import { Button, MissingPage } from '../../../components/kit';
import LeavePage from '../../../components/leave/LeavePage';
import { useAccount, useEmployee } from '../../../hooks/session';

const EmployeeLeaveScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const employeeId = route.params.id;
    const employee = useEmployee(employeeId);
    const isOwn = useAccount().employeeId === employeeId;
    if (!employee.data) {
        return <MissingPage title={t('leave.title')} query={employee} />;
    }
    return (
        <LeavePage
            title={t('leave.title')}
            subtitle={employee.data.fullName}
            employeeId={employeeId}
            emptyHint={t(isOwn ? 'leave.requests.emptyOwn' : 'leave.requests.emptyOther')}
            footer={
                <Button
                    label={t(isOwn ? 'leave.apply' : 'leave.record')}
                    onPress={() => navigation.navigate('LeaveForm', { employeeId })}
                />
            }
        />
    );
};

export default EmployeeLeaveScreen;
