// What keeps running whichever screen is open. `role` is null while nobody is signed in.
import { useSessionWatch } from '../hooks/session';

const SessionWork = () => {
    useSessionWatch();
    return null;
};

const BackgroundWork = ({ role }) => (role ? <SessionWork /> : null);

export default BackgroundWork;
