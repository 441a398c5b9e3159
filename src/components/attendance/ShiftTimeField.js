// The time of a correction's clock-in or clock-out.
import { OCCURRENCES } from '@staffroom/functions/domain/attendance/corrections';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { DateBox, FormField } from '../kit';
import LabelledChips from './LabelledChips';

const USUAL_TIMES = { in: '09:00', out: '17:00' };

export const forgetOccurrence = (form, type) => form.resetField(`${type}Occurrence`);

// Only the server knows when the clocks change, so the choice appears once it has asked for one.
const OccurrenceChips = (chips) => {
    const { t } = useTranslation();
    const words = (key) => t(`attendance.correction.occurrences.${key}`);
    const options = OCCURRENCES.map((value) => ({ value, label: words(value) }));
    return chips.value || chips.error ? (
        <LabelledChips label={words('label')} options={options} style={styles.chips} {...chips} />
    ) : null;
};

const ShiftTimeField = ({ form, type, ...box }) => {
    const { t } = useTranslation();
    return (
        <View>
            <FormField
                as={DateBox}
                mode="time"
                form={form}
                name={`${type}Time`}
                label={t(`attendance.correction.${type}Time`)}
                startAt={USUAL_TIMES[type]}
                onChange={() => forgetOccurrence(form, type)}
                {...box}
            />
            <FormField as={OccurrenceChips} form={form} name={`${type}Occurrence`} />
        </View>
    );
};

const styles = StyleSheet.create({
    chips: { marginTop: spacing.lg },
});

export default ShiftTimeField;
