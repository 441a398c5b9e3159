// Draws its children only while amounts may show, and otherwise the re-check or a cover.
import { useTranslation } from 'react-i18next';
import { useMayShowPay } from '../../hooks/payslips';
import { Page, Placeholder } from '../kit';
import RecheckGate from '../security/RecheckGate';

/** It stands in for a whole screen, so it takes that screen's bar. */
const PayShield = ({ children, ...bar }) => {
    const { t } = useTranslation();
    return useMayShowPay() ? (
        children
    ) : (
        <Page {...bar}>
            <RecheckGate>
                <Placeholder icon="eye-off-outline" title={t('payslips.hidden')} />
            </RecheckGate>
        </Page>
    );
};

export default PayShield;
