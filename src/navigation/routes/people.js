// Joining or founding an organization, and HR's care of its people, departments and settings.
import {
    ForgotPasswordScreen,
    InvitationLinkScreen,
    SignUpScreen,
} from '../../screens/auth/joining/PasswordLinkScreens';
import { HR, SIGNED_OUT } from './access';

export default [
    {
        name: 'GetStarted',
        path: 'get-started',
        access: SIGNED_OUT,
        screen: () => require('../../screens/auth/joining/GetStartedScreen').default,
    },
    { name: 'SignUp', path: 'sign-up', access: SIGNED_OUT, screen: () => SignUpScreen },
    { name: 'InvitationLink', path: 'invitation', access: SIGNED_OUT, screen: () => InvitationLinkScreen },
    {
        name: 'ForgotPassword',
        path: 'forgot-password',
        access: SIGNED_OUT,
        screen: () => ForgotPasswordScreen,
    },
    {
        name: 'Join',
        path: 'join',
        access: SIGNED_OUT,
        screen: () => require('../../screens/auth/joining/JoinScreen').default,
    },
    {
        name: 'CreateOrganization',
        path: 'new-organization',
        access: SIGNED_OUT,
        screen: () => require('../../screens/auth/joining/CreateOrganizationScreen').default,
    },
    {
        name: 'Employees',
        path: 'admin/employees',
        access: HR,
        screen: () => require('../../screens/admin/employees/EmployeesScreen').default,
    },
    {
        name: 'EmployeeDetail',
        path: 'admin/employees/:id',
        access: HR,
        screen: () => require('../../screens/admin/employees/EmployeeDetailScreen').default,
    },
    {
        name: 'EmployeeForm',
        path: 'admin/employee-form/:id?',
        access: HR,
        screen: () => require('../../screens/admin/employees/EmployeeFormScreen').default,
    },
    {
        name: 'Leaver',
        path: 'admin/employees/:id/leaver',
        access: HR,
        screen: () => require('../../screens/admin/employees/LeaverScreen').default,
    },
    {
        name: 'Departments',
        path: 'admin/departments',
        access: HR,
        screen: () => require('../../screens/admin/organization/DepartmentsScreen').default,
    },
    {
        name: 'DepartmentForm',
        path: 'admin/department-form/:id?',
        access: HR,
        screen: () => require('../../screens/admin/organization/DepartmentFormScreen').default,
    },
    {
        name: 'OrganizationSettings',
        path: 'admin/organization',
        access: HR,
        screen: () => require('../../screens/admin/organization/OrganizationSettingsScreen').default,
    },
];
