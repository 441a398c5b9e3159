// A payslip form's lines and totals. Gross and net are typed, not filled in, so that they catch a mistyped line.
import { checkInput } from '@staffroom/functions/domain/input';
import { amount, minus } from '@staffroom/functions/domain/payslips/money';
import { MOST_LINES, totalOf } from '@staffroom/functions/domain/payslips/payslip';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, FormText, IconButton, Panel } from '../../../components/kit';
import { blankLine } from '../../../hooks/payroll';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/payText';

// A refund is a negative line, and the iPhone's decimal pad has no minus.
const KEYPAD = { keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' }) };

const typedOrZero = (typed) => {
    const { value, problems } = checkInput(amount, typed);
    return problems.length > 0 ? 0 : value;
};

const TotalField = ({ form, name, ...field }) => {
    const { t } = useTranslation();
    const [currency, gross, typedLines] = useWatch({
        control: form.control,
        name: ['currency', 'gross', 'lines'],
    });
    const lines = typedLines.map((line) => ({ ...line, amount: typedOrZero(line.amount) }));
    const expected =
        name === 'gross' ? totalOf(lines, 'earning') : minus(typedOrZero(gross), totalOf(lines, 'deduction'));
    const hint =
        currency && expected
            ? t(`payslips.form.${name}Hint`, { amount: formatMoney(expected, currency) })
            : null;
    return (
        <FormText form={form} name={name} label={t(`payslips.${name}`)} hint={hint} {...KEYPAD} {...field} />
    );
};

const Lines = ({ form, lines, kind }) => {
    const { t } = useTranslation();
    const own = lines.fields.map((line, index) => ({ ...line, index })).filter((line) => line.kind === kind);
    const words = (part, position) => t(`payslips.lines.${kind}.${part}`, { number: position + 1 });
    return (
        <>
            {own.map(({ id, index }, position) => (
                <View key={id} style={styles.line}>
                    <FormText
                        hideLabel
                        form={form}
                        name={`lines.${index}.label`}
                        label={words('label', position)}
                        placeholder={t('payslips.form.label')}
                        next={`lines.${index}.amount`}
                        style={styles.half}
                    />
                    <FormText
                        hideLabel
                        form={form}
                        name={`lines.${index}.amount`}
                        label={words('amount', position)}
                        placeholder={t('payslips.form.amount')}
                        style={styles.half}
                        {...KEYPAD}
                    />
                    <IconButton
                        icon="close"
                        tone="faint"
                        label={words('remove', position)}
                        onPress={() => lines.remove(index)}
                        style={styles.remove}
                    />
                </View>
            ))}
            <Button
                compact
                variant="quiet"
                icon="plus"
                label={t(`payslips.lines.${kind}.add`)}
                disabled={lines.fields.length >= MOST_LINES}
                onPress={() => lines.append(blankLine(kind))}
                style={styles.add}
            />
        </>
    );
};

const FigureFields = ({ form }) => {
    const { t } = useTranslation();
    const lines = useFieldArray({ control: form.control, name: 'lines' });
    return (
        <>
            <Panel padded title={t('payslips.lines.earning.title')}>
                <Lines form={form} lines={lines} kind="earning" />
                <TotalField form={form} name="gross" />
            </Panel>
            <Panel padded title={t('payslips.lines.deduction.title')}>
                <Lines form={form} lines={lines} kind="deduction" />
            </Panel>
            <TotalField last form={form} name="net" />
        </>
    );
};

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    half: { flex: 1 },
    remove: { marginTop: 2, marginLeft: -spacing.sm, marginRight: -spacing.md },
    add: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginVertical: -spacing.sm },
});

export default FigureFields;
