// Home: the welcome, today's attendance, what is waiting, and the way to everything else.
import { useTranslation } from 'react-i18next';
import InboxRow from '../../../components/approvals/InboxRow';
import { Logo, Page, QueryState } from '../../../components/kit';
import { useIsHr, useMe, useOrganization } from '../../../hooks/session';
import AttendanceCard from './AttendanceCard';
import FirstStepsCard from './FirstStepsCard';
import LatestNews from './LatestNews';
import LeaveCard from './LeaveCard';
import NotificationBell from './NotificationBell';
import Shortcuts from './Shortcuts';
import WelcomeBanner from './WelcomeBanner';

const HomeScreen = () => {
    const { t } = useTranslation();
    const me = useMe();
    const organization = useOrganization();
    const isHr = useIsHr();
    return (
        <Page
            title={organization.data?.name ?? t('common.appName')}
            leading={<Logo size={28} />}
            actions={<NotificationBell />}
            refreshes={[me, organization]}
        >
            <QueryState query={me}>{(employee) => <WelcomeBanner employee={employee} />}</QueryState>
            {isHr ? <FirstStepsCard /> : null}
            <AttendanceCard />
            <InboxRow heading={t('approvals.needsYou')} />
            <Shortcuts />
            <LeaveCard />
            <LatestNews />
        </Page>
    );
};

export default HomeScreen;
