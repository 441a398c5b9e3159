// The gross, deductions and net of several payslips in one currency.
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../utils/payText';
import { Panel } from '../kit';
import AmountRow from './AmountRow';

const PayTotals = ({ totals: { gross, deductions, net }, currency, ...panel }) => {
    const { t } = useTranslation();
    return (
        <Panel {...panel}>
            <AmountRow label={t('payslips.gross')} amount={formatMoney(gross, currency)} />
            <AmountRow label={t('payslips.deductions')} amount={formatMoney(-deductions, currency)} />
            <AmountRow isTotal label={t('payslips.net')} amount={formatMoney(net, currency)} />
        </Panel>
    );
};

export default PayTotals;
