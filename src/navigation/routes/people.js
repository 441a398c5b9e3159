// Joining or founding an organization, and HR's care of its people, departments and settings.
import EmployeeDetailScreen from '../../screens/admin/employees/EmployeeDetailScreen';
import EmployeeFormScreen from '../../screens/admin/employees/EmployeeFormScreen';
import EmployeesScreen from '../../screens/admin/employees/EmployeesScreen';
import LeaverScreen from '../../screens/admin/employees/LeaverScreen';
import DepartmentFormScreen from '../../screens/admin/organization/DepartmentFormScreen';
import DepartmentsScreen from '../../screens/admin/organization/DepartmentsScreen';
import OrganizationSettingsScreen from '../../screens/admin/organization/OrganizationSettingsScreen';
import CreateOrganizationScreen from '../../screens/auth/joining/CreateOrganizationScreen';
import GetStartedScreen from '../../screens/auth/joining/GetStartedScreen';
import JoinScreen from '../../screens/auth/joining/JoinScreen';
import {
    ForgotPasswordScreen,
    InvitationLinkScreen,
    SignUpScreen,
} from '../../screens/auth/joining/PasswordLinkScreens';
import { HR, SIGNED_OUT } from './access';

export default [
    { name: 'GetStarted', path: 'get-started', access: SIGNED_OUT, screen: () => GetStartedScreen },
    { name: 'SignUp', path: 'sign-up', access: SIGNED_OUT, screen: () => SignUpScreen },
    { name: 'InvitationLink', path: 'invitation', access: SIGNED_OUT, screen: () => InvitationLinkScreen },
    {
        name: 'ForgotPassword',
        path: 'forgot-password',
        access: SIGNED_OUT,
        screen: () => ForgotPasswordScreen,
    },
    { name: 'Join', path: 'join', access: SIGNED_OUT, screen: () => JoinScreen },
    {
        name: 'CreateOrganization',
        path: 'new-organization',
        access: SIGNED_OUT,
        screen: () => CreateOrganizationScreen,
    },
    { name: 'Employees', path: 'admin/employees', access: HR, screen: () => EmployeesScreen },
    { name: 'EmployeeDetail', path: 'admin/employees/:id', access: HR, screen: () => EmployeeDetailScreen },
    { name: 'EmployeeForm', path: 'admin/employee-form/:id?', access: HR, screen: () => EmployeeFormScreen },
    { name: 'Leaver', path: 'admin/employees/:id/leaver', access: HR, screen: () => LeaverScreen },
    { name: 'Departments', path: 'admin/departments', access: HR, screen: () => DepartmentsScreen },
    {
        name: 'DepartmentForm',
        path: 'admin/department-form/:id?',
        access: HR,
        screen: () => DepartmentFormScreen,
    },
    {
        name: 'OrganizationSettings',
        path: 'admin/organization',
        access: HR,
        screen: () => OrganizationSettingsScreen,
    },
];
