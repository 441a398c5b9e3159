// One organization's invitation, and the button that accepts it.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FailureNote, Panel, Text } from '../../../components/kit';
import { useAcceptInvitation } from '../../../hooks/joining';

const InvitationCard = ({ invitation }) => {
    const { t } = useTranslation();
    const acceptance = useAcceptInvitation();
    const accept = () => acceptance.mutate(invitation);
    return (
        <Panel padded>
            <View>
                <Text role="heading" aria-level={2} variant="title">
                    {invitation.organizationName}
                </Text>
                <Text variant="detail">{t('people.join.addedAs', { name: invitation.fullName })}</Text>
            </View>
            <FailureNote failure={acceptance.error} onRetry={accept} />
            <Button label={t('people.join.accept')} busy={acceptance.isPending} onPress={accept} />
        </Panel>
    );
};

export default InvitationCard;
