// Pay in words: amounts with their currency's decimals, and where a payslip stands.
import { decimalsOf } from '@staffroom/functions/domain/payslips/money';
import { isLive } from '@staffroom/functions/domain/payslips/payslip';
import { t } from 'i18next';
import { formatNumber, formatSigned } from './format';

export const formatMoney = (amount, currency) => {
    const decimals = decimalsOf(currency);
    const options = {
        style: 'currency',
        currency,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
    };
    return (amount < 0 ? '−' : '') + formatNumber(Math.abs(amount), options);
};

export const formatMoneyChange = (amount, currency) =>
    formatSigned(amount, (size) => formatMoney(size, currency));

/** The props of a `StatusLabel`. */
export const payslipStatus = (payslip) => {
    if (!isLive(payslip)) {
        return { label: t('payslips.status.withdrawn'), tone: 'danger' };
    }
    return payslip.correction > 0
        ? { label: t('payslips.status.corrected', { number: payslip.correction }), tone: 'warning' }
        : { label: t('payslips.status.published'), tone: 'success' };
};
