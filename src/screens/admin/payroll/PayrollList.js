// A month's `drafts` under their totals, or its `issued` payslips, which show no amount.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Callout, ListRow, PanelList, Portrait, StatusLabel } from '../../../components/kit';
import DraftTotals from '../../../components/payslips/DraftTotals';
import { usePayrollEntries, useRecentPayrolls } from '../../../hooks/payroll';
import { formatMoney, payslipStatus } from '../../../utils/payText';

const PayrollList = ({ period, list, summary, onImport, onDiscard }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const entries = usePayrollEntries(period, list);
    const waiting = useRecentPayrolls().data?.find(
        (other) => other.period !== period && other.draftCount > 0,
    );
    const isDrafts = list === 'drafts';
    const hasTotals = isDrafts && summary?.draftCount > 0;

    const header = (
        <>
            {waiting ? (
                <Callout
                    message={t('payslips.payroll.waiting', {
                        count: waiting.draftCount,
                        period: waiting.period,
                    })}
                    action={{
                        label: t('payslips.payroll.review'),
                        onPress: () => navigation.setParams({ period: waiting.period, list: 'drafts' }),
                    }}
                />
            ) : null}
            {hasTotals ? (
                <DraftTotals
                    summary={summary}
                    action={{ label: t('payslips.payroll.discardAll'), onPress: onDiscard }}
                />
            ) : null}
        </>
    );
    const detailsOf = (entry) =>
        isDrafts
            ? {
                  subtitle: entry.reason && t('payslips.entry.draftCorrection'),
                  value: formatMoney(entry.net, entry.currency),
              }
            : { below: <StatusLabel {...payslipStatus(entry)} /> };
    return (
        <PanelList
            query={entries}
            header={waiting || hasTotals ? header : null}
            renderRow={(entry) => (
                <ListRow
                    leading={<Portrait name={entry.fullName} />}
                    title={entry.fullName}
                    onPress={() => navigation.navigate('PayrollEntry', { period, employeeId: entry.id })}
                    {...detailsOf(entry)}
                />
            )}
            empty={{
                icon: 'wallet-outline',
                title: t(`payslips.payroll.${list}.empty`),
                message: t(`payslips.payroll.${list}.emptyHint`),
                action: isDrafts && { label: t('payslips.payroll.import'), onPress: onImport },
            }}
        />
    );
};

export default PayrollList;
