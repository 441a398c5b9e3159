// The links that Firebase Auth would have mailed, newest first.
import { useEffect, useState } from 'react';

const { host, ports, projectId } = process.env.EMULATORS;
const INBOX = `http://${host}:${ports.auth}/emulator/v1/projects/${projectId}/oobCodes`;
const SHOWN = 20;

const Mail = ({ email, oobCode }) => (
    <a className="entry" href={`/action?mode=resetPassword&oobCode=${oobCode}`} target={email}>
        <strong>Set your password</strong>
        <span>{email}</span>
    </a>
);

const Mails = () => {
    const [mails, setMails] = useState([]);
    useEffect(() => {
        const check = async () => setMails((await (await fetch(INBOX)).json()).oobCodes);
        // Offline, the list stays as it was.
        const timer = setInterval(() => check().catch(() => {}), 1500);
        return () => clearInterval(timer);
    }, []);
    return (
        <section>
            <h2>Mails</h2>
            {mails
                .slice(-SHOWN)
                .reverse()
                .map((mail) => (
                    <Mail key={mail.oobCode} {...mail} />
                ))}
            <p>Invitations and resets open in a new tab, which is that person's own phone.</p>
        </section>
    );
};

export default Mails;
