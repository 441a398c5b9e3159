// One's own details and settings, and signing out.
import { useTranslation } from 'react-i18next';
import PersonHeading from '../../../components/directory/PersonHeading';
import { ListRow, Page, Panel, QueryState } from '../../../components/kit';
import ContactPanel from '../../../components/profile/ContactPanel';
import EmploymentPanel from '../../../components/profile/EmploymentPanel';
import PhotoButtons from '../../../components/profile/PhotoButtons';
import SignOutButton from '../../../components/profile/SignOutButton';
import { useMe } from '../../../hooks/session';

const ProfileScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const me = useMe();
    return (
        <Page title={t('common.tabs.Profile')} refreshes={me}>
            <QueryState query={me}>
                {(employee) => (
                    <>
                        <PersonHeading person={employee}>
                            <PhotoButtons hasPhoto={Boolean(employee.photoUrl)} />
                        </PersonHeading>
                        <ContactPanel employee={employee} />
                    </>
                )}
            </QueryState>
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
                <ListRow
                    icon="history"
                    title={t('audit.own.title')}
                    onPress={() => navigation.navigate('MyChanges')}
                />
            </Panel>
            {me.data ? <EmploymentPanel employee={me.data} /> : null}
            <SignOutButton />
        </Page>
    );
};

export default ProfileScreen;
