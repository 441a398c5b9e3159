// Signing in, and the security settings.
import { SIGNED_OUT, STAFF_AND_LEAVERS } from './access';

const signingIn = [
    { name: 'SignIn', path: 'sign-in', screen: () => require('../../screens/auth/SignInScreen').default },
    {
        name: 'SecondFactor',
        path: 'second-factor',
        screen: () => require('../../screens/auth/SecondFactorScreen').default,
    },
];

const settings = [
    {
        name: 'Security',
        path: 'security',
        screen: () => require('../../screens/employee/security/SecurityScreen').default,
    },
    {
        name: 'AuthenticatorSetup',
        path: 'security/authenticator',
        screen: () => require('../../screens/employee/security/AuthenticatorSetupScreen').default,
    },
    {
        name: 'PhoneAuthenticator',
        path: 'security/codes',
        screen: () => require('../../screens/employee/security/PhoneAuthenticatorScreen').default,
    },
    {
        name: 'RecoveryCodes',
        path: 'security/recovery',
        screen: () => require('../../screens/employee/security/RecoveryCodesScreen').default,
    },
    {
        name: 'ChangePassword',
        path: 'security/password',
        screen: () => require('../../screens/employee/security/ChangePasswordScreen').default,
    },
    {
        name: 'ApprovalPrompt',
        path: 'security/requests/:id',
        screen: () => require('../../screens/employee/security/ApprovalPromptScreen').default,
    },
];

export default [
    {
        name: 'SetPassword',
        path: 'action',
        access: [...SIGNED_OUT, ...STAFF_AND_LEAVERS],
        screen: () => require('../../screens/auth/SetPasswordScreen').default,
    },
    ...signingIn.map((route) => ({ ...route, access: SIGNED_OUT })),
    ...settings.map((route) => ({ ...route, access: STAFF_AND_LEAVERS })),
];
