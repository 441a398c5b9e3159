// Staffroom's mark: a mug on the staffroom table.
import Svg, { Path, Rect } from 'react-native-svg';
import mark from '../../assets/mark.json';
import { usePalette } from '../../theme';

const Logo = ({ size = 32 }) => {
    const palette = usePalette();
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
            <Rect width={48} height={48} rx={12} fill={palette.brand} />
            <Path d={mark.filled} fill={palette.onBrand} />
            <Path
                d={mark.stroked}
                fill="none"
                stroke={palette.onBrand}
                strokeWidth={mark.strokeWidth}
                strokeLinecap="round"
            />
        </Svg>
    );
};

export default Logo;
