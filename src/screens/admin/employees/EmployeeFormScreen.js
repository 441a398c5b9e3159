// Adds and invites an employee, or edits the one with the route's `id`.
import { useNavigation } from '@react-navigation/native';
import { hasAccepted } from '@staffroom/functions/domain/people/employee';
import { STAFF } from '@staffroom/functions/domain/roles';
import { useTranslation } from 'react-i18next';
import { ChoiceBox, DateBox, FormEmail, FormField, FormPage, FormText } from '../../../components/kit';
import DepartmentBox from '../../../components/people/DepartmentBox';
import EmployeeBox from '../../../components/people/EmployeeBox';
import { useEmployeeForm } from '../../../hooks/employees';
import { useCatalogItems, useToday } from '../../../hooks/session';
import OwnWeekBox from './OwnWeekBox';
import WithEmployee from './WithEmployee';

const EmployeeForm = ({ title, employee }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const calendars = useCatalogItems('holidays').data ?? [];
    const form = useEmployeeForm(employee, (id) =>
        employee ? navigation.goBack() : navigation.replace('EmployeeDetail', { id }),
    );
    const field = (name) => ({ form, name, label: t(`people.fields.${name}`) });
    const isAddressFixed = Boolean(employee) && hasAccepted(employee);
    const roles = STAFF.map((value) => ({
        value,
        label: t(`people.roles.${value}`),
        detail: t(`people.roleHints.${value}`),
    }));
    return (
        <FormPage form={form} title={title} submitLabel={employee ? undefined : t('people.form.invite')}>
            <FormText
                {...field('fullName')}
                next={isAddressFixed ? 'title' : 'email'}
                autoCapitalize="words"
                autoCorrect={false}
            />
            <FormEmail
                {...field('email')}
                next="title"
                autoComplete="off"
                disabled={isAddressFixed}
                hint={t(isAddressFixed ? 'people.refusals.addressFixed' : 'people.form.emailHint')}
            />
            <FormText {...field('title')} autoCapitalize="words" />
            <FormField {...field('departmentId')} as={DepartmentBox} noneLabel={t('common.none')} />
            <FormField
                {...field('managerId')}
                as={EmployeeBox}
                exceptId={employee?.id}
                placeholder={t('people.nobody')}
                hint={t('people.form.managerHint')}
            />
            <FormField {...field('role')} as={ChoiceBox} options={roles} />
            <FormText
                {...field('employeeNumber')}
                next="phone"
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <FormText {...field('phone')} inputMode="tel" />
            <FormField
                {...field('startDate')}
                clearable
                as={DateBox}
                startAt={today}
                hint={t('people.form.startDateHint')}
            />
            {calendars.length > 0 ? (
                <FormField
                    {...field('holidayCalendarId')}
                    as={ChoiceBox}
                    options={[
                        { value: null, label: t('people.form.usualCalendar') },
                        ...calendars.map(({ id, name }) => ({ value: id, label: name })),
                    ]}
                />
            ) : null}
            <FormField {...field('workWeek')} as={OwnWeekBox} />
        </FormPage>
    );
};

const EmployeeFormScreen = ({ route }) => {
    const { t } = useTranslation();
    return route.params?.id ? (
        <WithEmployee title={t('people.form.edit')} page={EmployeeForm} />
    ) : (
        <EmployeeForm title={t('people.form.add')} />
    );
};

export default EmployeeFormScreen;
