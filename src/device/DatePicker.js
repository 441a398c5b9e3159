// The phone's own date and time picker: a dialog on Android, a sheet on iOS. It speaks in strings,
// `YYYY-MM-DD` or `HH:MM`, so that a picked date is that date in every time zone.
import NativePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { BottomSheet, Button } from '../components/kit';
import { usePalette } from '../theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// A time is set on a day when no clocks change, so that every time exists.
const toDate = (mode, text) => (text ? parseISO(mode === 'time' ? `2001-01-15T${text}` : text) : undefined);

export const DatePicker = ({ mode, title, value, min, max, onPick, onClose }) => {
    const { t } = useTranslation();
    const palette = usePalette();
    // Android opens its dialog again whenever a prop changes, so they are fixed for as long as it shows.
    const [fixed] = useState(() => {
        const now = lightFormat(new Date(), PATTERNS[mode]);
        const wanted = value || now;
        const allowed = (min && wanted < min && min) || (max && wanted > max && max) || wanted;
        return {
            mode,
            value: toDate(mode, allowed),
            minimumDate: toDate(mode, min),
            maximumDate: toDate(mode, max),
            onValueChange: (_, date) => onPick(lightFormat(date, PATTERNS[mode])),
            onDismiss: onClose,
        };
    });
    const [shown, setShown] = useState(fixed.value);

    if (Platform.OS === 'android') {
        return <NativePicker {...fixed} />;
    }
    return (
        <BottomSheet
            title={title}
            onClose={onClose}
            footer={
                <Button label={t('common.done')} onPress={() => onPick(lightFormat(shown, PATTERNS[mode]))} />
            }
        >
            <NativePicker
                {...fixed}
                value={shown}
                onValueChange={(_, date) => setShown(date)}
                onDismiss={undefined}
                display={mode === 'date' ? 'inline' : 'spinner'}
                accentColor={palette.accent}
                style={styles.picker}
            />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
