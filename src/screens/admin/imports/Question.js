// One thing that a file leaves open. `cause` is the cell, the count or the leave types that raised it.
import { addMonths, monthOf } from '@staffroom/functions/domain/days';
import { allowanceFor } from '@staffroom/functions/domain/imports/request';
import { checkInput, optional } from '@staffroom/functions/domain/input';
import { dayAmount } from '@staffroom/functions/domain/leave/amounts';
import { reason } from '@staffroom/functions/domain/payslips/payslip';
import { useTranslation } from 'react-i18next';
import { ChoiceBox, TextBox } from '../../../components/kit';
import CurrencyBox from '../../../components/payslips/CurrencyBox';
import { useToday } from '../../../hooks/session';
import { refusalText } from '../../../i18n/refusalText';
import { formatMonth } from '../../../utils/format';

const MONTHS_OFFERED = 36;

const TypedAnswer = ({ schema, value, ...box }) => {
    const [problem] = checkInput(optional(schema), value).problems;
    return <TextBox value={value ?? ''} error={problem && refusalText(problem)} {...box} />;
};

const Allowances = ({ leaveTypes, value, onChange }) => {
    const { t } = useTranslation();
    const allowances = leaveTypes.map((name) => ({ name, days: allowanceFor(name, value) }));
    const set = (name, days) =>
        onChange(allowances.map((each) => (each.name === name ? { name, days } : each)));
    return allowances.map(({ name, days }) => (
        <TypedAnswer
            key={name}
            schema={dayAmount}
            label={t('imports.questions.allowance', { name })}
            hint={t('imports.questions.allowanceHint')}
            keyboardType="decimal-pad"
            value={days}
            onChangeText={(typed) => set(name, typed)}
        />
    ));
};

const Question = ({ name, cause, value, onChange }) => {
    const { t } = useTranslation();
    const thisMonth = monthOf(useToday());
    if (name === 'currency') {
        return <CurrencyBox value={value} onChange={onChange} />;
    }
    if (name === 'allowances') {
        return <Allowances {...cause} value={value} onChange={onChange} />;
    }
    const label = t(`imports.questions.${name}`);
    if (name === 'reason') {
        const hint = t('imports.questions.reasonHint', cause);
        return (
            <TypedAnswer schema={reason} label={label} hint={hint} value={value} onChangeText={onChange} />
        );
    }
    if (name === 'period') {
        const months = Array.from({ length: MONTHS_OFFERED }, (_, back) => addMonths(thisMonth, 1 - back));
        const options = months.map((month) => ({ value: month, label: formatMonth(month) }));
        return <ChoiceBox label={label} options={options} value={value} onChange={onChange} />;
    }
    return (
        <ChoiceBox
            label={label}
            hint={t('imports.questions.ambiguous', cause)}
            options={cause.ways.map((way) => ({ value: way, label: t(`imports.questions.${way}`) }))}
            value={value}
            onChange={onChange}
        />
    );
};

export default Question;
