// Signing in, and the security settings.
import SecondFactorScreen from '../../screens/auth/SecondFactorScreen';
import SetPasswordScreen from '../../screens/auth/SetPasswordScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import ApprovalPromptScreen from '../../screens/employee/security/ApprovalPromptScreen';
import AuthenticatorSetupScreen from '../../screens/employee/security/AuthenticatorSetupScreen';
import ChangePasswordScreen from '../../screens/employee/security/ChangePasswordScreen';
import PhoneAuthenticatorScreen from '../../screens/employee/security/PhoneAuthenticatorScreen';
import RecoveryCodesScreen from '../../screens/employee/security/RecoveryCodesScreen';
import SecurityScreen from '../../screens/employee/security/SecurityScreen';
import { SIGNED_OUT, STAFF_AND_LEAVERS } from './access';

const signingIn = [
    { name: 'SignIn', path: 'sign-in', screen: () => SignInScreen },
    { name: 'SecondFactor', path: 'second-factor', screen: () => SecondFactorScreen },
];

const settings = [
    { name: 'Security', path: 'security', screen: () => SecurityScreen },
    { name: 'AuthenticatorSetup', path: 'security/authenticator', screen: () => AuthenticatorSetupScreen },
    { name: 'PhoneAuthenticator', path: 'security/codes', screen: () => PhoneAuthenticatorScreen },
    { name: 'RecoveryCodes', path: 'security/recovery', screen: () => RecoveryCodesScreen },
    { name: 'ChangePassword', path: 'security/password', screen: () => ChangePasswordScreen },
    { name: 'ApprovalPrompt', path: 'security/requests/:id', screen: () => ApprovalPromptScreen },
];

export default [
    {
        name: 'SetPassword',
        path: 'action',
        access: [...SIGNED_OUT, ...STAFF_AND_LEAVERS],
        screen: () => SetPasswordScreen,
    },
    ...signingIn.map((route) => ({ ...route, access: SIGNED_OUT })),
    ...settings.map((route) => ({ ...route, access: STAFF_AND_LEAVERS })),
];
