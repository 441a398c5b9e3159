// One's own leave, and the way to apply for more.
import { useTranslation } from 'react-i18next';
import InboxRow from '../../../components/approvals/InboxRow';
import { Button, ButtonRow } from '../../../components/kit';
import LeavePage from '../../../components/leave/LeavePage';
import { useAccount } from '../../../hooks/session';

const LeaveScreen = ({ navigation }) => {
    const { t } = useTranslation();
    return (
        <LeavePage
            title={t('leave.title')}
            employeeId={useAccount().employeeId}
            emptyHint={t('leave.requests.emptyOwn')}
            footer={<Button label={t('leave.apply')} onPress={() => navigation.navigate('LeaveForm')} />}
        >
            <InboxRow kind="leave" />
            <ButtonRow>
                <Button
                    compact
                    variant="secondary"
                    label={t('leave.out.title')}
                    onPress={() => navigation.navigate('WhoIsOut')}
                />
                <Button
                    compact
                    variant="secondary"
                    label={t('leave.holidays.title')}
                    onPress={() => navigation.navigate('MyHolidays')}
                />
            </ButtonRow>
        </LeavePage>
    );
};

export default LeaveScreen;
