// Picks a currency by its code.
import { CURRENCIES } from '@staffroom/functions/domain/payslips/money';
import { useTranslation } from 'react-i18next';
import { ChoiceBox } from '../kit';

const OPTIONS = CURRENCIES.map((code) => ({ value: code, label: code }));

const CurrencyBox = (box) => (
    <ChoiceBox label={useTranslation().t('payslips.currency')} options={OPTIONS} {...box} />
);

export default CurrencyBox;
