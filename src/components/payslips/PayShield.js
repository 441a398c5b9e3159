// Draws its children only while amounts may show, and otherwise the re-check or a cover.
import { useTranslation } from 'react-i18next';
import { useMayShowPay } from '../../hooks/payslips';
import { DiscardSheet, Page, Placeholder } from '../kit';
import RecheckGate from '../security/RecheckGate';

/** It stands in for a whole screen, so it takes that screen's bar and any form's `leaveQuestion`. */
const PayShield = ({ leaveQuestion, children, ...bar }) => {
    const { t } = useTranslation();
    return useMayShowPay() ? (
        children
    ) : (
        <Page {...bar}>
            <RecheckGate>
                <Placeholder icon="eye-off-outline" title={t('payslips.hidden')} />
            </RecheckGate>
            {leaveQuestion ? <DiscardSheet question={leaveQuestion} /> : null}
        </Page>
    );
};

export default PayShield;
