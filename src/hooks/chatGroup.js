// Starting and changing a group.
import { groupMembersInput, groupTitleInput, newGroupInput } from '@staffroom/functions/domain/chat/input';
import { t } from 'i18next';
import { act } from '../services/action.service';
import { newId } from '../utils/newId';
import { useAction } from './data';
import { useActionForm } from './form';

export const useNewGroupForm = (onDone) =>
    useActionForm({
        schema: newGroupInput,
        defaults: { id: newId(), title: '', memberIds: [] },
        send: (input) => act('createChatGroup', input),
        onDone,
    });

export const useRenameGroupForm = ({ id, title }, onDone) =>
    useActionForm({
        schema: groupTitleInput,
        defaults: { id, title },
        send: (input) => act('renameChatGroup', input),
        onDone,
    });

export const useAddMembersForm = ({ id }, onDone) =>
    useActionForm({
        schema: groupMembersInput,
        defaults: { id, memberIds: [] },
        send: (input) => act('addChatMembers', input),
        onDone,
    });

export const useRemoveMember = ({ id }) => useAction((memberId) => act('removeChatMember', { id, memberId }));

export const useLeaveGroup = ({ id }) =>
    useAction(() => act('leaveChatGroup', { id }), { success: t('chat.group.left') });
