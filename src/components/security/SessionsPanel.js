// Where the account is signed in, this phone first, and signing the others out.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRevokeSession } from '../../hooks/security';
import { useAccount } from '../../hooks/session';
import { formatMoment } from '../../utils/format';
import { Callout, ConfirmSheet, IconButton, ListRow, Panel, StatusLabel } from '../kit';

/** Asks about one `session`, or without it about all the `others`. */
const RevokeSheet = ({ session, others, phones, onClose }) => {
    const { t } = useTranslation();
    const revoke = useRevokeSession();
    const ending = session ? [session] : others;
    const suspendsPhone = phones.some(({ sessionId }) => ending.some(({ id }) => id === sessionId));
    return (
        <ConfirmSheet
            destructive
            title={
                session
                    ? t('security.sessions.askOne', { name: session.deviceName })
                    : t('security.sessions.askOthers')
            }
            message={t('security.sessions.message')}
            confirmLabel={t('security.sessions.confirm')}
            onConfirm={() => revoke.mutateAsync(session ? { id: session.id } : { allOthers: true })}
            onClose={onClose}
        >
            {suspendsPhone ? <Callout tone="warning" message={t('security.sessions.suspends')} /> : null}
        </ConfirmSheet>
    );
};

const SessionsPanel = ({ security: { sessions, phones } }) => {
    const { t } = useTranslation();
    const { sessionId } = useAccount();
    const [question, setQuestion] = useState(null);
    const own = sessions.find(({ id }) => id === sessionId);
    const others = sessions.filter((session) => session !== own);
    return (
        <>
            <Panel title={t('security.sessions.heading')}>
                {own ? (
                    <ListRow
                        icon="cellphone"
                        title={own.deviceName}
                        below={<StatusLabel tone="success" label={t('security.thisPhone')} />}
                    />
                ) : null}
                {others.map((session) => (
                    <ListRow
                        key={session.id}
                        icon="cellphone"
                        title={session.deviceName}
                        subtitle={t('security.sessions.lastUsed', { time: formatMoment(session.lastUsedAt) })}
                        trailing={
                            <IconButton
                                icon="logout"
                                tone="muted"
                                label={t('security.sessions.signOutOne', { name: session.deviceName })}
                                onPress={() => setQuestion({ session })}
                            />
                        }
                    />
                ))}
                {others.length > 0 ? (
                    <ListRow
                        icon="logout"
                        tone="danger"
                        title={t('security.sessions.signOutOthers')}
                        chevron={false}
                        onPress={() => setQuestion({ session: null })}
                    />
                ) : null}
            </Panel>
            {question ? (
                <RevokeSheet
                    {...question}
                    others={others}
                    phones={phones}
                    onClose={() => setQuestion(null)}
                />
            ) : null}
        </>
    );
};

export default SessionsPanel;
