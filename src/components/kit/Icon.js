// A decorative icon. Its control carries the label, so screen readers skip it.
import { memo } from 'react';
import { View } from 'react-native';
import { Icon as PaperIcon } from 'react-native-paper';
import { usePalette } from '../../theme';

const Icon = ({ name, size = 20, tone = 'muted', style }) => (
    <View aria-hidden style={style}>
        <PaperIcon source={name} size={size} color={usePalette()[tone]} />
    </View>
);

export default memo(Icon);
