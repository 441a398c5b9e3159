// What a month's drafts add up to, for each currency.
import { useTranslation } from 'react-i18next';
import PayTotals from './PayTotals';

const DraftTotals = ({ summary, action }) => {
    const { t } = useTranslation();
    return Object.keys(summary.totals)
        .sort()
        .map((currency, index) => (
            <PayTotals
                key={currency}
                title={t('payslips.payroll.totals', { count: summary.totals[currency].count, currency })}
                action={index === 0 ? action : null}
                totals={summary.totals[currency]}
                currency={currency}
            />
        ));
};

export default DraftTotals;
