// Selectable text whose web addresses open when tapped.
import { StyleSheet } from 'react-native';
import { openLink } from '../../utils/links';
import { Text } from '../kit';

// Punctuation at the end belongs to the sentence. Splitting keeps each address, at an odd place.
const ADDRESS = /(https?:\/\/\S*[^\s.,;:!?)"'])/;

const LinkedText = ({ text, style }) => (
    <Text selectable style={style}>
        {text.split(ADDRESS).map((part, place) =>
            place % 2 === 0 ? (
                part
            ) : (
                <Text
                    key={place}
                    role="link"
                    tone="accent"
                    style={[style, styles.link]}
                    onPress={() => openLink(part)}
                >
                    {part}
                </Text>
            ),
        )}
    </Text>
);

const styles = StyleSheet.create({
    link: { textDecorationLine: 'underline' },
});

export default LinkedText;
