// Signing in, and the security settings.
import SignInScreen from '../../screens/auth/SignInScreen';
import { SIGNED_OUT } from './access';

export default [{ name: 'SignIn', path: 'sign-in', access: SIGNED_OUT, screen: () => SignInScreen }];
