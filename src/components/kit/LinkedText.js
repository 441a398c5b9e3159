// Selectable text whose web addresses open when tapped. With a `tone`, the links take it too.
import { splitLinks } from '@staffroom/functions/domain/links';
import { StyleSheet } from 'react-native';
import { openLink } from '../../utils/links';
import Text from './Text';

const LinkedText = ({ body, tone, style }) => (
    <Text selectable tone={tone} style={style}>
        {splitLinks(body).map(({ text, isLink }, index) =>
            isLink ? (
                <Text
                    key={index}
                    role="link"
                    tone={tone ?? 'accent'}
                    style={[style, styles.link]}
                    onPress={() => openLink(text)}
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
    link: { textDecorationLine: 'underline' },
});

export default LinkedText;
