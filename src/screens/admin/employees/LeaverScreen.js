// Records that someone has left, and who takes over from them.
import { useNavigation } from '@react-navigation/native';
import { PAYSLIP_ACCESS_DAYS, hasAccepted } from '@staffroom/functions/domain/people/employee';
import { useTranslation } from 'react-i18next';
import { Callout, DateBox, FormField, FormPage, SwitchBox } from '../../../components/kit';
import EmployeeBox from '../../../components/people/EmployeeBox';
import { useLeaverForm } from '../../../hooks/employees';
import { useToday } from '../../../hooks/session';
import WithEmployee from './WithEmployee';

const LeaverForm = ({ title, employee }) => {
    const { t } = useTranslation();
    const form = useLeaverForm(employee, useNavigation().goBack);
    return (
        <FormPage
            form={form}
            title={title}
            subtitle={employee.fullName}
            summary={
                <Callout tone="warning" message={t('people.leaver.warning', { name: employee.fullName })} />
            }
            submitLabel={t('people.leaver.confirm')}
        >
            <FormField
                as={DateBox}
                form={form}
                name="leftOn"
                label={t('people.leaver.lastDay')}
                max={useToday()}
            />
            <FormField
                as={EmployeeBox}
                form={form}
                name="successorId"
                statuses={['active']}
                exceptId={employee.id}
                label={t('people.leaver.successor')}
                placeholder={t('people.nobody')}
                hint={t('people.leaver.successorHint')}
            />
            {hasAccepted(employee) ? (
                <FormField
                    as={SwitchBox}
                    form={form}
                    name="keepsPayslips"
                    label={t('people.leaver.keepsPayslips', { days: PAYSLIP_ACCESS_DAYS })}
                    hint={t('people.leaver.keepsPayslipsHint')}
                />
            ) : null}
        </FormPage>
    );
};

const LeaverScreen = () => {
    const { t } = useTranslation();
    return <WithEmployee title={t('people.leaver.title')} page={LeaverForm} />;
};

export default LeaverScreen;
