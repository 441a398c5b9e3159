// The two ways in for someone new: by invitation, or by founding an organization.
import { useTranslation } from 'react-i18next';
import { ListRow, Panel, WelcomePage } from '../../../components/kit';

const WAYS_IN = { InvitationLink: 'email-open-outline', SignUp: 'office-building-plus-outline' };

const GetStartedScreen = ({ navigation }) => {
    const { t } = useTranslation();
    return (
        <WelcomePage title={t('people.getStarted.title')} message={t('people.getStarted.message')}>
            <Panel>
                {Object.entries(WAYS_IN).map(([route, icon]) => (
                    <ListRow
                        key={route}
                        icon={icon}
                        title={t(`people.getStarted.${route}.title`)}
                        subtitle={t(`people.getStarted.${route}.hint`)}
                        onPress={() => navigation.navigate(route)}
                    />
                ))}
            </Panel>
        </WelcomePage>
    );
};

export default GetStartedScreen;
