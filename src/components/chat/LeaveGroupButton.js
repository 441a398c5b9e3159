// Leaves a group after asking, and returns to the list of conversations.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLeaveGroup } from '../../hooks/chatGroup';
import { ConfirmButton } from '../kit';

const LeaveGroupButton = ({ group }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const leaving = useLeaveGroup(group);
    const leave = async () => {
        await leaving.mutateAsync();
        navigation.popTo('Tabs', { screen: 'Chat' });
    };
    return (
        <ConfirmButton
            destructive
            variant="dangerOutline"
            label={t('chat.group.leave')}
            question={{
                title: t('chat.group.leaveQuestion', { name: group.title }),
                message: t('chat.group.leaveHint'),
                confirmLabel: t('chat.group.leave'),
            }}
            onConfirm={leave}
        />
    );
};

export default LeaveGroupButton;
