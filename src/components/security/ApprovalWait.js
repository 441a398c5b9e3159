// The wait for an approval phone, and how it ended.
import { CHALLENGE_LIFETIME } from '@staffroom/functions/domain/security/challenge';
import { useTranslation } from 'react-i18next';
import { useNewRequest } from '../../hooks/secondFactor';
import { Button, Callout, FailureNote, Spinner } from '../kit';
import TimedFigure from './TimedFigure';

const NewRequest = ({ reason }) => {
    const { t } = useTranslation();
    const request = useNewRequest();
    return (
        <>
            {reason === 'notAsked' ? null : (
                <Callout
                    tone="warning"
                    title={t(`security.wait.${reason}`)}
                    message={t(`security.wait.${reason}Hint`)}
                />
            )}
            <FailureNote failure={request.error} />
            <Button label={t('security.wait.again')} busy={request.isPending} onPress={request.mutate} />
        </>
    );
};

const ApprovalWait = ({ attempt, status, claim }) => {
    const { t } = useTranslation();
    if (attempt.approval !== 'asked') {
        return <NewRequest reason={attempt.approval} />;
    }
    if (status === 'waiting') {
        return (
            <TimedFigure
                caption={t('security.wait.match')}
                figure={attempt.matchNumber}
                until="expiry"
                deadline={attempt.expiresAt}
                span={CHALLENGE_LIFETIME}
            />
        );
    }
    if (status === 'expired' || claim.error?.code === 'security.expired') {
        return <NewRequest reason="expired" />;
    }
    return (
        <>
            <Callout tone="success" title={t('security.wait.approved')} />
            <FailureNote failure={claim.error} />
            {claim.error ? <Button label={t('common.retry')} onPress={claim.mutate} /> : <Spinner />}
        </>
    );
};

export default ApprovalWait;
