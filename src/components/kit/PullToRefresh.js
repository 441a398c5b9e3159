// A scroll view's refresh control, which fetches its queries again.
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../../context/connection';
import { refusalText } from '../../i18n/refusalText';
import { usePalette } from '../../theme';
import { showToast } from '../../utils/toast';

// Android hands the control the scroll view as its child, so the other props pass through.
const PullToRefresh = ({ query, ...props }) => {
    const palette = usePalette();
    const isOnline = useIsOnline();
    const [isPulled, setIsPulled] = useState(false);
    const refresh = async () => {
        setIsPulled(true);
        const results = await Promise.all([query].flat().map((each) => each.refetch()));
        setIsPulled(false);
        // The old data stays on screen, and would pass for new.
        const failed = results.flat(Infinity).find((result) => result?.isRefetchError);
        if (failed) {
            showToast(refusalText(failed.error), 'danger');
        }
    };
    return (
        <RefreshControl
            refreshing={isPulled && isOnline}
            onRefresh={refresh}
            colors={[palette.accent]}
            tintColor={palette.accent}
            progressBackgroundColor={palette.surface}
            {...props}
        />
    );
};

export default PullToRefresh;
