// A ring that is filled clockwise to a `fraction`, with that as a percentage inside. Null shows a dash.
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '../../theme';
import { NO_VALUE, formatPercent } from '../../utils/format';
import { Text } from '../kit';

const SIZE = 68;
const WIDTH = 7;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - WIDTH) / 2, strokeWidth: WIDTH, fill: 'none' };
const LENGTH = 2 * Math.PI * CIRCLE.r;

const Ring = ({ fraction }) => {
    const palette = usePalette();
    return (
        <View style={styles.ring}>
            <View aria-hidden style={styles.fromTheTop}>
                <Svg width={SIZE} height={SIZE}>
                    <Circle {...CIRCLE} stroke={palette.sunken} />
                    {fraction > 0 ? (
                        <Circle
                            {...CIRCLE}
                            stroke={palette.accent}
                            strokeLinecap="round"
                            strokeDasharray={[fraction * LENGTH, LENGTH]}
                        />
                    ) : null}
                </Svg>
            </View>
            <Text variant="strong" tabular allowFontScaling={false} style={styles.percent}>
                {fraction === null ? NO_VALUE : formatPercent(fraction)}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
    fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
    percent: { fontWeight: '600' },
});

export default Ring;
