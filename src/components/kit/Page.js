// A scrolling screen. Pulling down fetches `refreshes`, a query or a list of them, again.
import { StyleSheet } from 'react-native';
import { column, spacing } from '../../theme';
import PageFrame from './PageFrame';
import PullToRefresh from './PullToRefresh';
import Scroller from './Scroller';

const Page = ({ refreshes, contentStyle, children, ...frame }) => (
    <PageFrame {...frame}>
        <Scroller
            tabIndex={0}
            contentContainerStyle={[styles.content, contentStyle]}
            refreshControl={refreshes ? <PullToRefresh query={refreshes} /> : undefined}
        >
            {children}
        </Scroller>
    </PageFrame>
);

const styles = StyleSheet.create({
    content: { ...column, gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.xxl },
});

export default Page;
