// What moved since the month before.
import { useTranslation } from 'react-i18next';
import { formatMoneyChange } from '../../utils/payText';
import { ListRow, Panel } from '../kit';
import AmountRow from './AmountRow';

const PayChanges = ({ changes: { period, gross, net, lines }, currency }) => {
    const { t } = useTranslation();
    const title = t('payslips.detail.changes', { period });
    if (lines.length === 0 && gross === 0 && net === 0) {
        return (
            <Panel title={title}>
                <ListRow icon="equal" title={t('payslips.detail.noChanges')} />
            </Panel>
        );
    }
    const isGrossExplained = gross === 0 || lines.some(({ kind }) => kind === 'earning');
    return (
        <Panel title={title}>
            {isGrossExplained ? null : (
                <AmountRow label={t('payslips.gross')} amount={formatMoneyChange(gross, currency)} />
            )}
            {lines.map(({ kind, label, amount }) => (
                <AmountRow
                    key={kind + label}
                    label={t(amount > 0 ? 'payslips.detail.higher' : 'payslips.detail.lower', { label })}
                    amount={formatMoneyChange(kind === 'earning' ? amount : -amount, currency)}
                />
            ))}
            <AmountRow isTotal label={t('payslips.net')} amount={formatMoneyChange(net, currency)} />
        </Panel>
    );
};

export default PayChanges;
