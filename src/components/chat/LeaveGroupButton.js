// Leaves a group after asking, and returns to the list of conversations.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGroup } from '../../hooks/chatGroup';
import { Button, ConfirmSheet } from '../kit';

const LeaveGroupButton = ({ group }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const leaving = useLeaveGroup(group);
    const [isAsking, setIsAsking] = useState(false);
    const leave = async () => {
        await leaving.mutateAsync();
        navigation.popTo('Tabs', { screen: 'Chat' });
    };
    return (
        <>
            <Button variant="dangerOutline" label={t('chat.group.leave')} onPress={() => setIsAsking(true)} />
            <ConfirmSheet
                destructive
                visible={isAsking}
                title={t('chat.group.leaveQuestion', { name: group.title })}
                message={t('chat.group.leaveHint')}
                confirmLabel={t('chat.group.leave')}
                onConfirm={leave}
                onClose={() => setIsAsking(false)}
            />
        </>
    );
};

export default LeaveGroupButton;
