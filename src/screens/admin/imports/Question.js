// One thing that a file leaves open. `cause` is the cell or the count that raised it.
import { addMonths, monthOf } from '@staffroom/functions/domain/days';
import { CONVENTIONS } from '@staffroom/functions/domain/imports/request';
import { useTranslation } from 'react-i18next';
import { ChoiceBox, TextBox } from '../../../components/kit';
import CurrencyBox from '../../../components/payslips/CurrencyBox';
import { useToday } from '../../../hooks/session';
import { formatMonth } from '../../../utils/format';

const MONTHS_OFFERED = 36;

const Question = ({ name, cause, value, onChange }) => {
    const { t } = useTranslation();
    const thisMonth = monthOf(useToday());
    if (name === 'currency') {
        return <CurrencyBox value={value} onChange={onChange} />;
    }
    const label = t(`imports.questions.${name}`);
    if (name === 'reason') {
        const hint = t('imports.questions.reasonHint', cause);
        return <TextBox label={label} hint={hint} value={value ?? ''} onChangeText={onChange} />;
    }
    if (name === 'period') {
        const months = Array.from({ length: MONTHS_OFFERED }, (_, back) => addMonths(thisMonth, 1 - back));
        const options = months.map((month) => ({ value: month, label: formatMonth(month) }));
        return <ChoiceBox label={label} options={options} value={value} onChange={onChange} />;
    }
    return (
        <ChoiceBox
            label={label}
            hint={t('imports.questions.twoWays', cause)}
            options={CONVENTIONS[name].map((way) => ({ value: way, label: t(`imports.questions.${way}`) }))}
            value={value}
            onChange={onChange}
        />
    );
};

export default Question;
