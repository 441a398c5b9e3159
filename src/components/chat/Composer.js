// Where a message is written. What is typed is kept as the conversation's draft.
import { MOST_CHARACTERS, lengthOf } from '@staffroom/functions/domain/chat/input';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useComposer } from '../../hooks/chatThread';
import { spacing, usePalette } from '../../theme';
import { IconButton, Text, TextBox } from '../kit';

const Composer = ({ conversation }) => {
    const { t } = useTranslation();
    const backgroundColor = usePalette().brand;
    const { draft, setDraft, problem, send } = useComposer(conversation);
    const excess = lengthOf(draft.trim()) - MOST_CHARACTERS;
    return (
        <>
            {excess > 0 ? (
                <Text role="alert" variant="detail" tone="danger">
                    {t('chat.excess', { count: excess, limit: MOST_CHARACTERS })}
                </Text>
            ) : null}
            <View style={styles.composer}>
                <TextBox
                    multiline
                    hideLabel
                    label={t('chat.message')}
                    placeholder={t('chat.message')}
                    value={draft}
                    onChangeText={setDraft}
                    style={styles.box}
                    inputStyle={styles.input}
                />
                <IconButton
                    icon="arrow-up"
                    tone="onBrand"
                    label={t('chat.send')}
                    disabled={Boolean(problem)}
                    onPress={send}
                    style={[styles.send, { backgroundColor }]}
                />
            </View>
        </>
    );
};

const styles = StyleSheet.create({
    composer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, margin: -spacing.xs },
    box: { flex: 1 },
    input: { minHeight: 0, maxHeight: 140 },
    send: { marginBottom: 2 },
});

export default Composer;
