// Picks among `{ value, label, detail, leading }` options. A long list gets a search box.
import { foldText, matcherFor } from '@staffroom/functions/domain/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import BottomSheet from './BottomSheet';
import Button from './Button';
import CheckRow from './CheckRow';
import LongList from './LongList';
import Placeholder, { noMatches } from './Placeholder';
import SearchBox from './SearchBox';

const SHORT_LIST = 8;

const SearchableOptions = ({ options, renderOption }) => {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const folded = useMemo(
        () => options.map(({ label, detail }) => foldText(`${label} ${detail ?? ''}`)),
        [options],
    );
    const matches = matcherFor(search);
    return (
        <>
            <SearchBox label={t('common.search')} onSearch={setSearch} style={styles.search} />
            <View style={styles.fill}>
                <LongList
                    data={options.filter((_, index) => matches(folded[index]))}
                    renderItem={({ item }) => renderOption(item)}
                    keyExtractor={(option) => String(option.value)}
                    ListEmptyComponent={<Placeholder {...noMatches(t)} />}
                />
            </View>
        </>
    );
};

/** With `multiple`, `value` is a list and the sheet stays open. */
const ChoiceSheet = ({ title, options, value, multiple, onChange, onClose }) => {
    const { t } = useTranslation();
    const isLong = options.length > SHORT_LIST;
    const pick = (picked, isOn) => {
        if (multiple) {
            onChange(isOn ? [...value, picked] : value.filter((each) => each !== picked));
        } else {
            onClose();
            onChange(picked);
        }
    };
    const renderOption = (option) => (
        <CheckRow
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            subtitle={option.detail}
            leading={option.leading}
            checked={multiple ? value.includes(option.value) : value === option.value}
            onChange={(isOn) => pick(option.value, isOn)}
        />
    );
    return (
        <BottomSheet
            title={title}
            tall={isLong}
            onClose={onClose}
            footer={multiple ? <Button label={t('common.done')} onPress={onClose} /> : null}
        >
            {isLong ? (
                <SearchableOptions options={options} renderOption={renderOption} />
            ) : (
                <View style={styles.edgeToEdge}>
                    {options.map((option) => (
                        <View key={String(option.value)}>{renderOption(option)}</View>
                    ))}
                    {options.length === 0 ? <Placeholder compact title={t('common.nothingYet')} /> : null}
                </View>
            )}
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
    fill: { flex: 1, flexBasis: 0, overflow: 'hidden' },
    edgeToEdge: { marginHorizontal: -spacing.lg },
});

export default ChoiceSheet;
