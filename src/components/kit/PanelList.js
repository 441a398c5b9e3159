// A list of any length, drawn as panels. An item `{ id, heading }` starts a new panel under that heading.
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, corners, spacing, usePalette } from '../../theme';
import Hairline from './Hairline';
import LongList from './LongList';
import Placeholder from './Placeholder';
import PullToRefresh from './PullToRefresh';
import QueryState, { hasData } from './QueryState';
import SectionHeading from './SectionHeading';

const isRow = (item) => Boolean(item) && !item.heading;
const keyOf = (item) => item.id;
const typeOf = (item) => (isRow(item) ? 'row' : 'heading');

// A page that failed waits for Retry: the list reports its end again after every redraw.
const loadMore = (query) =>
    query.hasNextPage && !query.isFetching && !query.isFetchNextPageError && query.fetchNextPage();

const NextPage = ({ query }) =>
    query.isFetchingNextPage || query.isFetchNextPageError ? (
        <QueryState compact query={{ ...query, data: undefined, refetch: query.fetchNextPage }} />
    ) : null;

/**
 * `items` defaults to the first query's data, and that query's next page loads on scrolling.
 * The list returns to its top whenever `scrollsToTopOn`, such as a search, changes.
 */
const PanelList = ({ query, items, renderRow, header, empty, scrollsToTopOn }) => {
    const palette = usePalette();
    const [main] = [query].flat();
    const data = hasData(query) ? (items ?? main.data) : [];
    const colors = { backgroundColor: palette.surface, borderColor: palette.border };

    const list = useRef(null);
    useEffect(() => {
        list.current.scrollToOffset({ offset: 0, animated: false });
    }, [scrollsToTopOn]);

    const renderItem = ({ item, index }) => {
        if (!isRow(item)) {
            return (
                <SectionHeading title={item.heading} style={[styles.heading, index > 0 && styles.later]} />
            );
        }
        const isFirst = !isRow(data[index - 1]);
        return (
            <View
                style={[styles.row, colors, isFirst && styles.first, !isRow(data[index + 1]) && styles.last]}
            >
                {isFirst ? null : <Hairline />}
                {renderRow(item)}
            </View>
        );
    };

    return (
        <View style={styles.column}>
            <LongList
                ref={list}
                tabIndex={0}
                data={data}
                renderItem={renderItem}
                keyExtractor={keyOf}
                getItemType={typeOf}
                contentContainerStyle={styles.content}
                refreshControl={<PullToRefresh query={query} />}
                onEndReached={() => loadMore(main)}
                ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
                ListEmptyComponent={<QueryState query={query}>{() => <Placeholder {...empty} />}</QueryState>}
                ListFooterComponent={hasData(query) ? <NextPage query={main} /> : null}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    column: { ...column, flex: 1 },
    content: { padding: spacing.lg, paddingBottom: spacing.xxl },
    header: { gap: spacing.xl, paddingBottom: spacing.xl },
    heading: { paddingBottom: spacing.sm },
    later: { paddingTop: spacing.xl },
    row: {
        borderLeftWidth: StyleSheet.hairlineWidth,
        borderRightWidth: StyleSheet.hairlineWidth,
        overflow: 'hidden',
    },
    first: {
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopLeftRadius: corners.lg,
        borderTopRightRadius: corners.lg,
    },
    last: {
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomLeftRadius: corners.lg,
        borderBottomRightRadius: corners.lg,
    },
});

export default PanelList;
