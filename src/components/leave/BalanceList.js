// The rows of a query of balances, up to the `most` given.
import { Fragment } from 'react';
import { Hairline, QueryState } from '../kit';
import BalanceRow from './BalanceRow';
import { useNoTypesPlaceholder } from './useNoTypesPlaceholder';

const BalanceList = ({ query, most, onOpen }) => (
    <QueryState compact query={query} empty={useNoTypesPlaceholder()}>
        {(balances) =>
            balances.slice(0, most).map((balance, index) => (
                <Fragment key={balance.leaveTypeId}>
                    {index > 0 ? <Hairline /> : null}
                    <BalanceRow balance={balance} onPress={() => onOpen(balance.leaveTypeId)} />
                </Fragment>
            ))
        }
    </QueryState>
);

export default BalanceList;
