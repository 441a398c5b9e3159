// Explains an invitation that is still open, or what a leaver can still do.
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/kit';
import { useNow } from '../../../hooks/time';
import { formatInstant, formatMoment } from '../../../utils/format';

const StandingNote = ({ employee: { status, email, invitedAt, leftOn, payslipAccessUntil } }) => {
    const { t } = useTranslation();
    const now = useNow();
    if (status === 'invited') {
        return invitedAt ? (
            <Callout
                icon="email-outline"
                title={t('people.detail.invited')}
                message={t('people.detail.invitedHint', { email, when: formatMoment(invitedAt) })}
            />
        ) : (
            <Callout
                tone="warning"
                title={t('people.detail.notSent')}
                message={t('people.detail.notSentHint')}
            />
        );
    }
    return leftOn ? (
        <Callout
            title={t('people.detail.left', { day: leftOn })}
            message={
                payslipAccessUntil > now
                    ? t('people.detail.payslipsUntil', { when: formatInstant(payslipAccessUntil, 'medium') })
                    : t('people.detail.noAccess')
            }
        />
    ) : null;
};

export default StandingNote;
