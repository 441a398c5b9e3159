// A person's balances for a year. Each opens its explanation, where HR can adjust it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveBalances, useThisYear } from '../../hooks/leave';
import { useIsHr } from '../../hooks/session';
import { Panel } from '../kit';
import AdjustSheet from './AdjustSheet';
import BalanceList from './BalanceList';
import BalanceSheet from './BalanceSheet';
import YearStepper from './YearStepper';

const OpenBalance = ({ balance, onClose }) => {
    const [isAdjusting, setIsAdjusting] = useState(false);
    const isHr = useIsHr();
    return isAdjusting ? (
        <AdjustSheet balance={balance} onClose={() => setIsAdjusting(false)} />
    ) : (
        <BalanceSheet
            balance={balance}
            onAdjust={isHr ? () => setIsAdjusting(true) : null}
            onClose={onClose}
        />
    );
};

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
            {open ? <OpenBalance balance={open} onClose={() => setOpenTypeId(null)} /> : null}
        </>
    );
};

export default BalancePanel;
