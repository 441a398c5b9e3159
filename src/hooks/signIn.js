// Signing in.
import { email } from '@staffroom/functions/domain/input';
import * as v from 'valibot';
import { signIn } from '../services/signIn.service';
import { useActionForm } from './form';

const credentials = v.object({ email, password: v.pipe(v.string(), v.nonEmpty()) });

export const useSignInForm = (onDone) =>
    useActionForm({
        schema: credentials,
        defaults: { email: '', password: '' },
        send: signIn,
        asksBeforeLeaving: false,
        onDone,
    });
