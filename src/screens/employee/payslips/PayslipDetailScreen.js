// One payslip, with what changed and the year so far. It is fetched only after the re-check.
import { yearOf } from '@staffroom/functions/domain/days';
import { isLive } from '@staffroom/functions/domain/payslips/payslip';
import { useTranslation } from 'react-i18next';
import { Callout, ListRow, Page, Panel, Placeholder, Portrait, QueryState } from '../../../components/kit';
import PayChanges from '../../../components/payslips/PayChanges';
import PayShield from '../../../components/payslips/PayShield';
import PayslipFigures from '../../../components/payslips/PayslipFigures';
import PayTotals from '../../../components/payslips/PayTotals';
import { usePayslip } from '../../../hooks/payslips';
import { formatInstant, formatMonth, joinFacts } from '../../../utils/format';
import { payslipStatus } from '../../../utils/payText';

const LivePayslip = ({ payslip }) => {
    const { t } = useTranslation();
    const { fullName, employer, period, currency, publishedAt, correction, reason, changes, yearToDate } =
        payslip;
    const published = t('payslips.publishedOn', { date: formatInstant(publishedAt, 'medium') });
    return (
        <>
            {correction > 0 ? (
                <Callout tone="warning" title={payslipStatus(payslip).label} message={reason} />
            ) : null}
            <Panel>
                <ListRow
                    leading={<Portrait name={fullName} />}
                    title={fullName}
                    subtitle={joinFacts(employer, published)}
                />
            </Panel>
            <PayslipFigures payslip={payslip} />
            {changes ? <PayChanges changes={changes} currency={currency} /> : null}
            <PayTotals
                title={t('payslips.detail.yearToDate')}
                note={t('payslips.detail.yearToDateNote', {
                    count: yearToDate.count,
                    year: yearOf(period),
                    currency,
                })}
                totals={yearToDate}
                currency={currency}
            />
        </>
    );
};

const OpenPayslip = ({ id, title }) => {
    const { t } = useTranslation();
    const query = usePayslip(id);
    return (
        <Page title={title} subtitle={query.data && formatMonth(query.data.period)} refreshes={query}>
            <QueryState query={query}>
                {(payslip) =>
                    isLive(payslip) ? (
                        <LivePayslip payslip={payslip} />
                    ) : (
                        <Placeholder
                            icon="file-cancel-outline"
                            tone="warning"
                            title={t('payslips.detail.withdrawn')}
                            message={payslip.reason}
                        />
                    )
                }
            </QueryState>
        </Page>
    );
};

const PayslipDetailScreen = ({ route }) => {
    const title = useTranslation().t('payslips.detail.title');
    return (
        <PayShield title={title}>
            <OpenPayslip id={route.params.id} title={title} />
        </PayShield>
    );
};

export default PayslipDetailScreen;
