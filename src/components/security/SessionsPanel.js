// Where the account is signed in, this phone first, and signing the others out.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRevokeSession } from '../../hooks/security';
import { useAccount, useSignOut } from '../../hooks/session';
import { formatMoment } from '../../utils/format';
import { Callout, ConfirmSheet, IconButton, ListRow, Panel, StatusLabel } from '../kit';

const SessionsPanel = ({ security: { sessions, phones } }) => {
    const { t } = useTranslation();
    const { sessionId } = useAccount();
    const revoke = useRevokeSession();
    const signOut = useSignOut();
    const [question, setQuestion] = useState(null);
    const own = sessions.filter(({ id }) => id === sessionId);
    const others = sessions.filter(({ id }) => id !== sessionId);

    const askToRevoke = (title, ending, which) =>
        setQuestion({
            title,
            onConfirm: () => revoke.mutateAsync(which),
            suspendsPhone: phones.some((phone) => ending.some(({ id }) => id === phone.sessionId)),
        });
    const askAbout = (session) =>
        session.id === sessionId
            ? setQuestion({ title: t('security.sessions.askOwn'), onConfirm: signOut.mutateAsync })
            : askToRevoke(t('security.sessions.askOne', { name: session.deviceName }), [session], {
                  id: session.id,
              });

    return (
        <>
            <Panel title={t('security.sessions.heading')}>
                {[...own, ...others].map((session) => (
                    <ListRow
                        key={session.id}
                        icon="cellphone"
                        title={session.deviceName}
                        {...(session.id === sessionId
                            ? { below: <StatusLabel tone="success" label={t('security.thisPhone')} /> }
                            : {
                                  subtitle: t('security.sessions.lastUsed', {
                                      time: formatMoment(session.lastUsedAt),
                                  }),
                              })}
                        trailing={
                            <IconButton
                                icon="logout"
                                tone="muted"
                                label={t('security.sessions.signOutOne', { name: session.deviceName })}
                                onPress={() => askAbout(session)}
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
                        onPress={() =>
                            askToRevoke(t('security.sessions.askOthers'), others, { allOthers: true })
                        }
                    />
                ) : null}
            </Panel>
            {question ? (
                <ConfirmSheet
                    destructive
                    title={question.title}
                    message={t('security.sessions.message')}
                    confirmLabel={t('security.sessions.confirm')}
                    onConfirm={question.onConfirm}
                    onClose={() => setQuestion(null)}
                >
                    {question.suspendsPhone ? (
                        <Callout tone="warning" message={t('security.sessions.suspends')} />
                    ) : null}
                </ConfirmSheet>
            ) : null}
        </>
    );
};

export default SessionsPanel;
