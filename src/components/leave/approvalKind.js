// Leave in the approvals inbox: its row, and what the approver sees before deciding.
import { t } from 'i18next';
import { joinFacts } from '../../utils/format';
import { formatCut, formatDayCount, formatLeaveDates } from '../../utils/leaveText';
import { Panel, Placeholder } from '../kit';
import AwayRow from './AwayRow';
import BalanceFigures from './BalanceFigures';
import RequestFacts from './RequestFacts';

const summarize = ({ summary, firstDay, lastDay }) =>
    [
        formatLeaveDates({ startDate: firstDay, endDate: lastDay }),
        joinFacts(formatDayCount(summary.days), summary.typeName),
    ].join('\n');

const Details = ({ details: { request, typeName, balances, othersOut, cutAt } }) => (
    <>
        <RequestFacts request={request} typeName={typeName} />
        {balances.map((balance) => (
            <Panel
                key={balance.year}
                title={t('leave.approval.balance', { year: balance.year })}
                note={request.status === 'pending' ? t('leave.approval.included') : null}
            >
                <BalanceFigures balance={balance} />
            </Panel>
        ))}
        <Panel title={t('leave.approval.othersOut')} note={formatCut(cutAt)}>
            {othersOut.map((person) => (
                <AwayRow key={person.id} person={person} />
            ))}
            {othersOut.length === 0 ? <Placeholder compact title={t('leave.approval.nobodyElse')} /> : null}
        </Panel>
    </>
);

export default { summarize, Details };
