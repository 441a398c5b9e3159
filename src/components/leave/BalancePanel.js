// A person's balances for a year. Each opens its explanation.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveBalances, useThisYear } from '../../hooks/leave';
import { Panel } from '../kit';
import BalanceList from './BalanceList';
import BalanceSheet from './BalanceSheet';
import YearStepper from './YearStepper';

const BalancePanel = ({ employeeId }) => {
    const { t } = useTranslation();
    const [year, setYear] = useState(useThisYear());
    const [openTypeId, setOpenTypeId] = useState(null);
    const balances = useLeaveBalances(employeeId, year);
    const open = balances.data?.find(({ leaveTypeId }) => leaveTypeId === openTypeId);
    return (
        <>
            <Panel title={t('leave.balance.title')}>
                <YearStepper year={year} onChange={setYear} />
                <BalanceList query={balances} onOpen={setOpenTypeId} />
            </Panel>
            {open ? <BalanceSheet balance={open} onClose={() => setOpenTypeId(null)} /> : null}
        </>
    );
};

export default BalancePanel;
