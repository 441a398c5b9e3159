// Darkens the lower part of its parent, so that white text reads on any photo.
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { shade } from '../../theme/skies';

const OPACITIES = [0, 0, 0.06, 0.3, 0.56, 0.68, 0.74, 0.78];

const Shade = () => {
    const id = useId();
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%">
                <Defs>
                    <LinearGradient id={id} x1="0.45" y1="0.08" x2="0" y2="0.88">
                        {OPACITIES.map((opacity, index) => (
                            <Stop
                                key={index}
                                offset={index / (OPACITIES.length - 1)}
                                stopColor={shade.solid}
                                stopOpacity={opacity}
                            />
                        ))}
                    </LinearGradient>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${id})`} />
            </Svg>
        </View>
    );
};

export default Shade;
