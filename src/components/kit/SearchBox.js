// A search input that reports its text once typing pauses.
import debounce from 'lodash.debounce';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import TextBox from './TextBox';

const PAUSE = 120;

/** `onSearch` must keep its identity, as a state setter does. */
const SearchBox = ({ label, onSearch, ...input }) => {
    const { t } = useTranslation();
    const [text, setText] = useState('');
    // As a transition, drawing the results gives way to the next key.
    const report = useMemo(
        () => debounce((typed) => startTransition(() => onSearch(typed)), PAUSE),
        [onSearch],
    );
    useEffect(() => report.cancel, [report]);
    const change = (typed) => {
        setText(typed);
        report(typed);
    };
    const clearLabel = t('common.clear', { label: t('common.search') });
    return (
        <TextBox
            hideLabel
            role="searchbox"
            label={label}
            placeholder={label}
            value={text}
            onChangeText={change}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            leading={<Icon name="magnify" tone="faint" style={styles.lens} />}
            trailing={
                text ? (
                    <IconButton icon="close" tone="faint" label={clearLabel} onPress={() => change('')} />
                ) : null
            }
            {...input}
        />
    );
};

const styles = StyleSheet.create({
    lens: { marginLeft: spacing.md, marginRight: -spacing.xs },
});

export default SearchBox;
