// A sign-in attempt elsewhere, for the approval phone to approve or deny.
import { CHALLENGE_LIFETIME } from '@staffroom/functions/domain/security/challenge';
import { useTranslation } from 'react-i18next';
import {
    Button,
    ButtonRow,
    Callout,
    FailureNote,
    ListRow,
    Page,
    Panel,
    QueryState,
} from '../../../components/kit';
import TimedFigure from '../../../components/security/TimedFigure';
import { useChallenge, useChallengeAnswer, useChallengeStatus } from '../../../hooks/approvalPrompt';
import { canApprove, useSecurity } from '../../../hooks/security';
import { formatMoment } from '../../../utils/format';

const TONES = { approved: 'success', denied: 'danger', expired: 'warning' };

const Facts = ({ challenge: { deviceInfo, approxPlace, address, createdAt } }) => {
    const { t } = useTranslation();
    const place = approxPlace && t('security.prompt.zoneOf', { city: approxPlace });
    const unknown = t('security.prompt.unknown');
    return (
        <Panel note={t('security.prompt.sources')}>
            <ListRow icon="cellphone" title={deviceInfo} subtitle={t('security.prompt.device')} />
            <ListRow
                icon="map-marker-outline"
                title={place ?? unknown}
                subtitle={t('security.prompt.place')}
            />
            <ListRow icon="web" title={address ?? unknown} subtitle={t('security.prompt.address')} />
            <ListRow
                icon="clock-outline"
                title={formatMoment(createdAt)}
                subtitle={t('security.prompt.time')}
            />
        </Panel>
    );
};

const Decision = ({ challengeId, security }) => {
    const { t } = useTranslation();
    const answer = useChallengeAnswer(challengeId);
    if (!canApprove(security)) {
        return <Callout message={t('security.prompt.notThisPhone')} />;
    }
    const answering = (approve) => ({
        busy: answer.isPending && answer.variables === approve,
        disabled: answer.isPending && answer.variables !== approve,
        onPress: () => answer.mutate(approve),
    });
    return (
        <>
            <FailureNote failure={answer.error} />
            <ButtonRow>
                <Button variant="dangerOutline" label={t('security.prompt.deny')} {...answering(false)} />
                <Button label={t('security.prompt.approve')} {...answering(true)} />
            </ButtonRow>
        </>
    );
};

const ApprovalPromptScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { id } = route.params;
    const query = useChallenge(id);
    const security = useSecurity();
    const status = useChallengeStatus(query.data);
    const changePassword = {
        label: t('security.password.change'),
        onPress: () => navigation.replace('ChangePassword'),
    };
    const footer =
        status === 'waiting' ? (
            <Decision key={id} challengeId={id} security={security.data} />
        ) : (
            <Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />
        );
    return (
        <Page title={t('security.prompt.title')} footer={status && security.data ? footer : null}>
            <QueryState
                query={[query, security]}
                empty={{ icon: 'timer-off-outline', title: t('security.prompt.gone') }}
            >
                {(challenge) => (
                    <>
                        {status === 'waiting' ? (
                            <TimedFigure
                                caption={t('security.prompt.match')}
                                figure={challenge.matchNumber}
                                until="expiry"
                                deadline={challenge.expiresAt}
                                span={CHALLENGE_LIFETIME}
                            />
                        ) : (
                            <Callout
                                tone={TONES[status]}
                                title={t(`security.prompt.${status}`)}
                                message={t(`security.prompt.${status}Hint`)}
                                action={status === 'approved' ? null : changePassword}
                            />
                        )}
                        <Facts challenge={challenge} />
                    </>
                )}
            </QueryState>
        </Page>
    );
};

export default ApprovalPromptScreen;
