// Draws a query, or a list of them: loading, offline, not permitted, failed, empty, or its data.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { refusalText } from '../../i18n/refusalText';
import { spacing } from '../../theme';
import Placeholder from './Placeholder';
import Spinner from './Spinner';

const isForbidden = (query) => query.error?.code === 'notPermitted';

/** Data stays on screen through a refresh or a failure, but not once access to it is refused. */
export const hasData = (queries) =>
    [queries].flat().every((query) => query.data !== undefined && !isForbidden(query));

export const gonePlaceholder = (t) => ({ icon: 'file-hidden', title: t('common.refusals.notFound') });

const placeholderFor = (queries, t) => {
    const missing = queries.filter((query) => query.data === undefined);
    const failed = missing.filter((query) => query.error && !query.isFetching);
    if (queries.some(isForbidden)) {
        const title = t('common.refusals.notPermitted');
        return { icon: 'lock-outline', tone: 'warning', title, message: t('common.state.notPermittedHint') };
    }
    if (missing.some((query) => query.isPaused || query.error?.code === 'offline')) {
        const title = t('common.state.offline');
        return { icon: 'cloud-off-outline', tone: 'warning', title, message: t('common.state.offlineHint') };
    }
    if (failed.some((query) => query.error.code === 'notFound')) {
        return gonePlaceholder(t);
    }
    return failed.length === 0
        ? null
        : {
              icon: 'alert-circle-outline',
              tone: 'danger',
              title: t('common.state.failed'),
              message: refusalText(failed[0].error),
              action: { label: t('common.retry'), onPress: () => failed.forEach((query) => query.refetch()) },
          };
};

/** `children` is a function of each query's data. `empty`, a placeholder's props, shows when the first has none. */
const QueryState = ({ query, empty, compact, children }) => {
    const { t } = useTranslation();
    const queries = [query].flat();
    if (!hasData(queries)) {
        const placeholder = placeholderFor(queries, t);
        return placeholder ? (
            <Placeholder compact={compact} {...placeholder} />
        ) : (
            <Spinner style={compact ? styles.compactWait : styles.wait} />
        );
    }
    const data = queries.map((each) => each.data);
    const isEmpty = data[0] === null || data[0]?.length === 0;
    return empty && isEmpty ? <Placeholder compact={compact} {...empty} /> : children(...data);
};

const styles = StyleSheet.create({
    wait: { padding: 64 },
    compactWait: { padding: spacing.xl },
});

export default QueryState;
