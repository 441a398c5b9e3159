// One's own details and settings, and signing out.
import { useTranslation } from 'react-i18next';
import { ListRow, Page, Panel } from '../../../components/kit';
import SignOutButton from '../../../components/profile/SignOutButton';

const ProfileScreen = ({ navigation }) => {
    const { t } = useTranslation();
    return (
        <Page title={t('common.tabs.Profile')}>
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
