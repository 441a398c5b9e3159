// One's own leave, and the way to apply for more.
import { useTranslation } from 'react-i18next';
import InboxRow from '../../../components/approvals/InboxRow';
import { Button, ListRow, Panel } from '../../../components/kit';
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
            <InboxRow />
            <Panel>
                <ListRow
                    icon="account-group-outline"
                    title={t('leave.out.title')}
                    onPress={() => navigation.navigate('WhoIsOut')}
                />
                <ListRow
                    icon="calendar-star-outline"
                    title={t('leave.holidays.title')}
                    onPress={() => navigation.navigate('MyHolidays')}
                />
            </Panel>
        </LeavePage>
    );
};

export default LeaveScreen;
