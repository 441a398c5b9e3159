// A labelled box that shows a picked value as `text`, and opens its picker when tapped.
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import Labelled from './Labelled';
import Tappable from './Tappable';
import Text from './Text';
import { useBoxStyle } from './useBoxStyle';

const PickerBox = ({ label, text, placeholder, icon = 'chevron-down', onOpen, onClear, ...field }) => {
    const { t } = useTranslation();
    const box = useBoxStyle({ error: field.error });
    const shown = text || (placeholder ?? t('common.choose'));
    const canClear = Boolean(onClear && text);
    const open = () => {
        Keyboard.dismiss();
        onOpen();
    };
    return (
        <Labelled label={label} {...field}>
            <View style={box}>
                <Tappable
                    aria-label={`${label}: ${shown}`}
                    onPress={open}
                    style={[styles.target, canClear && styles.beforeClear]}
                >
                    <Text tone={text ? 'text' : 'faint'} numberOfLines={2} style={styles.value}>
                        {shown}
                    </Text>
                    {canClear ? null : <Icon name={icon} tone="faint" />}
                </Tappable>
                {canClear ? (
                    <IconButton
                        icon="close"
                        tone="faint"
                        label={t('common.clear', { label })}
                        onPress={onClear}
                    />
                ) : null}
            </View>
        </Labelled>
    );
};

const styles = StyleSheet.create({
    target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
    beforeClear: { paddingRight: 0 },
    value: { flex: 1, fontSize: 16 },
});

export default PickerBox;
