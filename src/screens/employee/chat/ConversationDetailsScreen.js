// About a conversation: muting it, and for a group its name and members.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ConversationPortrait from '../../../components/chat/ConversationPortrait';
import ConversationState from '../../../components/chat/ConversationState';
import GroupMembers from '../../../components/chat/GroupMembers';
import LeaveGroupButton from '../../../components/chat/LeaveGroupButton';
import RenameGroupRow from '../../../components/chat/RenameGroupRow';
import { CheckRow, FailureNote, ListRow, Page, Panel, Text } from '../../../components/kit';
import { useConversation, useMuting } from '../../../hooks/chat';
import { useOpenPerson } from '../../../hooks/directory';
import { spacing } from '../../../theme';

const ConversationDetailsScreen = ({ route }) => {
    const { t } = useTranslation();
    const query = useConversation(route.params);
    const muting = useMuting(route.params.id);
    const openPerson = useOpenPerson();
    return (
        <Page title={t('chat.details')} refreshes={query}>
            <ConversationState query={query}>
                {({ name, peer, isMuted, ...group }) => (
                    <>
                        <View style={styles.heading}>
                            <ConversationPortrait peer={peer} size={72} />
                            <Text variant="title" centered>
                                {name}
                            </Text>
                        </View>
                        <FailureNote failure={muting.error} />
                        <Panel note={t('chat.privacy')}>
                            <CheckRow
                                role="switch"
                                icon="bell-off-outline"
                                label={t('chat.mute')}
                                subtitle={t('chat.muteHint')}
                                checked={isMuted}
                                onChange={muting.mutate}
                            />
                            {peer && !peer.hasLeft ? (
                                <ListRow
                                    icon="account-outline"
                                    title={t('chat.viewPerson')}
                                    onPress={() => openPerson(peer.id)}
                                />
                            ) : null}
                            {peer ? null : <RenameGroupRow group={group} />}
                        </Panel>
                        {peer ? null : (
                            <>
                                <GroupMembers group={group} />
                                <LeaveGroupButton group={group} />
                            </>
                        )}
                    </>
                )}
            </ConversationState>
        </Page>
    );
};

const styles = StyleSheet.create({
    heading: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.sm },
});

export default ConversationDetailsScreen;
