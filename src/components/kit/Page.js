// A scrolling screen. Pulling down fetches `refreshes`, a query or a list of them, again.
import { ScrollView, StyleSheet } from 'react-native';
import { column, spacing } from '../../theme';
import PageFrame from './PageFrame';
import PullToRefresh from './PullToRefresh';

const Page = ({ refreshes, contentStyle, children, ...frame }) => (
    <PageFrame {...frame}>
        <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentStyle]}
            refreshControl={refreshes ? <PullToRefresh query={refreshes} /> : undefined}
        >
            {children}
        </ScrollView>
    </PageFrame>
);

const styles = StyleSheet.create({
    content: { ...column, gap: spacing.xl, padding: spacing.lg, paddingBottom: spacing.xxl },
});

export default Page;
