// A payslip's earnings and gross, its deductions, and its net pay.
import { linesOfKind, totalOf } from '@staffroom/functions/domain/payslips/payslip';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../utils/payText';
import { Panel } from '../kit';
import AmountRow from './AmountRow';

const PayslipFigures = ({ payslip: { currency, gross, net, lines } }) => {
    const { t } = useTranslation();
    const money = (amount) => formatMoney(amount, currency);
    const rowsOf = (kind, sign) =>
        linesOfKind(lines, kind).map(({ label, amount }, index) => (
            <AmountRow key={index} label={label} amount={money(sign * amount)} />
        ));
    return (
        <>
            <Panel title={t('payslips.lines.earning.title')}>
                {rowsOf('earning', 1)}
                <AmountRow isTotal label={t('payslips.gross')} amount={money(gross)} />
            </Panel>
            <Panel title={t('payslips.lines.deduction.title')}>
                {rowsOf('deduction', -1)}
                <AmountRow
                    isTotal
                    label={t('payslips.deductions')}
                    amount={money(-totalOf(lines, 'deduction'))}
                />
            </Panel>
            <Panel>
                <AmountRow isTotal variant="title" label={t('payslips.net')} amount={money(net)} />
            </Panel>
        </>
    );
};

export default PayslipFigures;
