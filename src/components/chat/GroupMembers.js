// Who is in a group, with adding and removing.
import { mayRemoveMembers } from '@staffroom/functions/domain/chat/conversation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAddMembersForm, useRemoveMember } from '../../hooks/chatGroup';
import { useDirectory, useOpenPerson } from '../../hooks/directory';
import { useAccount } from '../../hooks/session';
import { spacing } from '../../theme';
import { joinFacts } from '../../utils/format';
import { ConfirmSheet, FormSheet, IconButton, ListRow, Panel } from '../kit';
import PersonPortrait from '../people/PersonPortrait';
import MembersField from './MembersField';

const AddSheet = ({ group, onClose }) => {
    const { t } = useTranslation();
    const form = useAddMembersForm(group, onClose);
    return (
        <FormSheet
            form={form}
            title={t('chat.group.add')}
            submitLabel={t('chat.group.add')}
            onClose={onClose}
        >
            <MembersField form={form} hint={t('chat.group.addHint')} except={group.memberIds} />
        </FormSheet>
    );
};

const GroupMembers = ({ group }) => {
    const { t } = useTranslation();
    const openPerson = useOpenPerson();
    const myId = useAccount().employeeId;
    const people = useDirectory().data?.byId;
    const removal = useRemoveMember(group);
    const [isAdding, setIsAdding] = useState(false);
    const [removing, setRemoving] = useState(null);

    const hasLeft = (id) => Boolean(people) && !people[id];
    const mayRemove = mayRemoveMembers(group, myId, !hasLeft(group.ownerId));
    const members = group.memberIds
        .map((id) => people?.[id] ?? { id, fullName: group.names[id] })
        .sort((a, b) => a.fullName.localeCompare(b.fullName));

    return (
        <>
            <Panel
                title={t('chat.group.memberCount', { count: members.length })}
                action={{ label: t('chat.group.add'), onPress: () => setIsAdding(true) }}
            >
                {members.map((member) => (
                    <View key={member.id} style={styles.member}>
                        <ListRow
                            leading={<PersonPortrait person={member} size={36} />}
                            title={member.id === myId ? t('chat.you') : member.fullName}
                            subtitle={joinFacts(
                                member.id === group.ownerId && t('chat.group.owner'),
                                hasLeft(member.id) ? t('chat.group.gone') : member.title,
                            )}
                            chevron={false}
                            onPress={hasLeft(member.id) ? null : () => openPerson(member.id)}
                            style={styles.fill}
                        />
                        {mayRemove && member.id !== myId ? (
                            <IconButton
                                icon="account-minus-outline"
                                tone="muted"
                                label={t('chat.group.remove', { name: member.fullName })}
                                onPress={() => setRemoving(member)}
                                style={styles.remove}
                            />
                        ) : null}
                    </View>
                ))}
            </Panel>
            {isAdding ? <AddSheet group={group} onClose={() => setIsAdding(false)} /> : null}
            {removing ? (
                <ConfirmSheet
                    destructive
                    title={t('chat.group.removeQuestion', { name: removing.fullName })}
                    message={t('chat.group.removeHint')}
                    confirmLabel={t('common.remove')}
                    onConfirm={() => removal.mutateAsync(removing.id)}
                    onClose={() => setRemoving(null)}
                />
            ) : null}
        </>
    );
};

const styles = StyleSheet.create({
    member: { flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1 },
    remove: { marginRight: spacing.xs },
});

export default GroupMembers;
