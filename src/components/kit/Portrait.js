// A person's photo, or their initials on a colour that stays theirs.
import { Image, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme';
import Text from './Text';

const monogram = (name) => {
    const letters = name
        .trim()
        .split(/\s+/)
        .map(([first]) => first);
    return [letters[0], ...letters.slice(1).slice(-1)].join('').toUpperCase();
};

const hashOf = (name) => [...name].reduce((hash, letter) => (hash * 31 + letter.codePointAt(0)) % 9973, 0);

const Portrait = ({ name = '', uri, size = 40 }) => {
    const { portraits } = usePalette();
    const [backgroundColor, color] = portraits[hashOf(name) % portraits.length];
    return (
        <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
            {uri ? (
                <Image source={{ uri }} style={StyleSheet.absoluteFill} />
            ) : (
                <Text
                    variant="title"
                    allowFontScaling={false}
                    style={{ color, fontSize: size * 0.38, lineHeight: size * 0.5 }}
                >
                    {monogram(name)}
                </Text>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    disc: { borderRadius: 999, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});

export default Portrait;
