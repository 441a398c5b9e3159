// After a right password with no organization behind it: accept an invitation, or create one's own.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MissingPage, WelcomePage } from '../../../components/kit';
import { useInvitations } from '../../../hooks/joining';
import FormerPayslips from './FormerPayslips';
import InvitationCard from './InvitationCard';

const situationOf = ({ isVerified, invitations, wasMember }) => {
    if (!isVerified) {
        return 'unverified';
    }
    if (invitations.length > 0) {
        return 'invited';
    }
    return wasMember ? 'ended' : 'new';
};

const JoinScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const query = useInvitations();
    const needsPassword = query.error?.code === 'signedOut';
    useEffect(() => {
        if (needsPassword) {
            navigation.popToTop();
        }
    }, [needsPassword, navigation]);

    if (!query.data) {
        return <MissingPage plain query={query} />;
    }
    const { email, invitations, isLeaver } = query.data;
    const situation = situationOf(query.data);
    return (
        <WelcomePage
            title={t(`people.join.${situation}.title`)}
            message={t(`people.join.${situation}.message`, { email })}
        >
            {invitations.map((invitation) => (
                <InvitationCard key={invitation.orgId} invitation={invitation} />
            ))}
            {isLeaver ? <FormerPayslips /> : null}
            {situation === 'unverified' ? (
                <Button
                    label={t('people.join.verify')}
                    onPress={() => navigation.navigate('ForgotPassword', { email })}
                />
            ) : (
                <Button
                    variant={situation === 'new' ? 'primary' : 'quiet'}
                    label={t('people.join.create')}
                    onPress={() => navigation.navigate('CreateOrganization')}
                />
            )}
            {situation === 'new' ? (
                <Button
                    variant="secondary"
                    label={t('people.join.checkAgain')}
                    busy={query.isFetching}
                    onPress={query.refetch}
                />
            ) : null}
        </WelcomePage>
    );
};

export default JoinScreen;
