// Hills under the sky of a `morning`, an `afternoon` or an `evening`, filling its parent.
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { skies } from '../../theme/skies';

const HILLS = [
    'M0 92C38 70 76 68 120 86s78 32 122 22 76-30 118-18V200H0Z',
    'M0 104c52-16 98-6 146 14s92 24 130 12 58-14 84-8V200H0Z',
    'M0 150c60-14 118 0 170 12s112 0 190-16V200H0Z',
];

const TREES = 'M306 158l8-27 8 27ZM320 156l10-35 10 35ZM338 152l7-23 7 23Z';
const CLOUDS = 'M178 52h34M192 44h30M312 80h30';
const STARS = 'M170 26h.1M204 58h.1M226 20h.1M146 58h.1M330 66h.1M312 16h.1M96 54h.1M346 36h.1';

const SCENES = {
    morning: { orb: { cx: 262, cy: 96, r: 25 }, marks: CLOUDS, markWidth: 8, markOpacity: 0.35 },
    afternoon: { orb: { cx: 272, cy: 54, r: 20 }, marks: CLOUDS, markWidth: 8, markOpacity: 0.45 },
    evening: { orb: { cx: 272, cy: 56, r: 15 }, marks: STARS, markWidth: 2, markOpacity: 0.85 },
};

const GLOW = [
    { scale: 2.6, opacity: 0.08 },
    { scale: 1.7, opacity: 0.14 },
    { scale: 1, opacity: 1 },
];

const Landscape = ({ partOfDay }) => {
    const id = useId();
    const colors = skies[partOfDay];
    const { orb, marks, markWidth, markOpacity } = SCENES[partOfDay];
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox="0 0 360 200" preserveAspectRatio="xMidYMid slice">
                <Defs>
                    <LinearGradient id={id} x1="0.25" y1="0" x2="0.6" y2="0.75">
                        {colors.sky.map((color, index) => (
                            <Stop key={color} offset={index / 2} stopColor={color} />
                        ))}
                    </LinearGradient>
                </Defs>
                <Rect width={360} height={200} fill={`url(#${id})`} />
                <G fill={colors.orb}>
                    {GLOW.map(({ scale, opacity }) => (
                        <Circle key={scale} {...orb} r={orb.r * scale} opacity={opacity} />
                    ))}
                </G>
                <Path
                    d={marks}
                    stroke={colors.orb}
                    strokeWidth={markWidth}
                    strokeLinecap="round"
                    opacity={markOpacity}
                />
                {HILLS.map((hill, index) => (
                    <Path key={hill} d={hill} fill={colors.hills[index]} />
                ))}
                <Path d={TREES} fill={colors.hills.at(-1)} />
            </Svg>
        </View>
    );
};

export default memo(Landscape);
