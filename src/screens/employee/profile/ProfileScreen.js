// One's own details and settings, and signing out.
import { useTranslation } from 'react-i18next';
import { ListRow, Page, Panel, QueryState } from '../../../components/kit';
import SignOutButton from '../../../components/profile/SignOutButton';
import { useMe } from '../../../hooks/session';
import OwnDetails from './OwnDetails';

const ProfileScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const me = useMe();
    return (
        <Page title={t('common.tabs.Profile')} refreshes={me}>
            <QueryState query={me}>{(employee) => <OwnDetails me={employee} />}</QueryState>
            <Panel title={t('profile.settings')}>
                <ListRow
                    icon="shield-lock-outline"
                    title={t('profile.security')}
                    onPress={() => navigation.navigate('Security')}
                />
                <ListRow
                    icon="account-switch-outline"
                    title={t('profile.standIn')}
                    onPress={() => navigation.navigate('StandIn')}
                />
            </Panel>
            <SignOutButton />
        </Page>
    );
};

export default ProfileScreen;
