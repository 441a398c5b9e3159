// What keeps running whichever screen is open. `role` is null while nobody is signed in.
import { STAFF } from '@staffroom/functions/domain/roles';
import { useApprovalWatch } from '../hooks/approvalPrompt';
import { useChatUpkeep } from '../hooks/chat';
import { useAlerts } from '../hooks/notifications';
import { useSessionWatch } from '../hooks/session';
import { useTimesheetSaving } from '../hooks/timesheets';

const SessionWork = () => {
    useSessionWatch();
    useApprovalWatch();
    return null;
};

const StaffWork = () => {
    useChatUpkeep();
    useAlerts();
    useTimesheetSaving();
    return null;
};

const BackgroundWork = ({ role }) => (
    <>
        {role ? <SessionWork /> : null}
        {STAFF.includes(role) ? <StaffWork /> : null}
    </>
);

export default BackgroundWork;
