// The audit log. No copy of it is kept on the phone.
import { useAnswerPages } from './data';

export const useAuditLog = (filter) => useAnswerPages('searchAuditLog', filter);

export const useOwnChanges = () => useAnswerPages('listOwnChanges');
