// Conversations.
import { useNavigation } from '@react-navigation/native';
import { directIdOf } from '@staffroom/functions/domain/chat/conversation';
import { useAccount } from './session';

/** Gives a function that opens the direct thread with an employee. It needs no connection. */
export const useMessagePerson = () => {
    const navigation = useNavigation();
    const { employeeId } = useAccount();
    return (personId) =>
        navigation.navigate('Conversation', { id: directIdOf(employeeId, personId), personId });
};
