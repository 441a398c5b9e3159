// HR hands a waiting request to someone else, or back to its usual approver.
import { useTranslation } from 'react-i18next';
import { FormField, FormSheet } from '../../../components/kit';
import PersonBox from '../../../components/people/PersonBox';
import { useReassignmentForm } from '../../../hooks/approvals';

const ReassignSheet = ({ approval, onClose }) => {
    const { t } = useTranslation();
    const form = useReassignmentForm(approval, onClose);
    return (
        <FormSheet
            form={form}
            title={t('approvals.reassignment.title')}
            submitLabel={t('approvals.reassignment.open')}
            onClose={onClose}
        >
            <FormField
                as={PersonBox}
                form={form}
                name="assigneeId"
                label={t('approvals.reassignment.assignee')}
                hint={t('approvals.reassignment.hint')}
                noneLabel={t('approvals.reassignment.usual')}
                except={[approval.employeeId]}
            />
        </FormSheet>
    );
};

export default ReassignSheet;
