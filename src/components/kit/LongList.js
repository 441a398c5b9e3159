// A list that draws only the rows in view.
import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// By default the list would hold its place when items arrive above, hiding the newest.
const STAY_AT_TOP = { disabled: true };

// The phones' default. A browser's is twice that, and every search would draw those rows again.
const DRAW_DISTANCE = 250;

// A layout event can arrive after the list has shrunk, and the list throws on the index that the row had.
const Cell = ({ index, onLayout, ...props }) => {
    const report = useRef(null);
    useLayoutEffect(() => {
        report.current = onLayout;
        return () => {
            report.current = null;
        };
    }, [onLayout]);
    return <View {...props} onLayout={(event) => report.current?.(event)} />;
};

const LongList = (props) => (
    <FlashList
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={STAY_AT_TOP}
        CellRendererComponent={Cell}
        {...props}
    />
);

export default LongList;
