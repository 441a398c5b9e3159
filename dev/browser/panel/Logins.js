// Signs in as a test login by filling in the app's own form.
import { TOTP } from 'otpauth';
import { useSessionStore } from '../../../src/context/sessionStore';
import { useClock } from '../../../src/hooks/time';
import { signOut } from '../../../src/services/session.service';
import logins from '../../logins.json';

const ROLES = { employee: 'Employee', manager: 'Manager', hr_admin: 'HR admin' };

const nextFrame = () => new Promise(requestAnimationFrame);

const findControl = async (label) =>
    document.querySelector(`#phone [aria-label="${label}"]`) ?? nextFrame().then(() => findControl(label));

const type = async (label, text) => {
    const input = await findControl(label);
    input.focus();
    input.select();
    document.execCommand('insertText', false, text);
};

const signInAs = async ({ email, password }) => {
    if (useSessionStore.getState().status === 'signedIn') {
        await signOut();
    }
    await type('Work e-mail', email);
    await type('Password', password);
    (await findControl('Sign in')).click();
};

const CurrentCode = ({ secret }) => (
    <> with code {useClock((timestamp) => new TOTP({ secret }).generate({ timestamp }))}</>
);

const Logins = () => (
    <section>
        <h2>Test logins</h2>
        {logins.map((login) => (
            <button key={login.email} className="entry" onClick={() => signInAs(login)}>
                <strong>
                    {ROLES[login.role]}
                    {login.totpKey ? <CurrentCode secret={login.totpKey} /> : null}
                </strong>
                <span>{login.email}</span>
            </button>
        ))}
        <p>
            Every demo password is <code>{logins[0].password}</code>
        </p>
    </section>
);

export default Logins;
