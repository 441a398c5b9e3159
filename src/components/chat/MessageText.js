// A message's words, selectable, with its web addresses as links.
import { splitLinks } from '@staffroom/functions/domain/chat/thread';
import { Linking, StyleSheet } from 'react-native';
import { Text } from '../kit';

const MessageText = ({ body, tone }) => (
    <Text selectable tone={tone} style={styles.body}>
        {splitLinks(body).map(({ text, isLink }, index) =>
            isLink ? (
                <Text
                    key={index}
                    role="link"
                    tone={tone}
                    onPress={() => Linking.openURL(text)}
                    style={styles.link}
                >
                    {text}
                </Text>
            ) : (
                text
            ),
        )}
    </Text>
);

const styles = StyleSheet.create({
    body: { maxWidth: '100%' },
    link: { textDecorationLine: 'underline' },
});

export default MessageText;
