// The account's approval phones, and registering this one.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatInstant, joinFacts } from '../../utils/format';
import { IconButton, ListRow, Panel, StatusLabel } from '../kit';
import FactorChangeSheet from './FactorChangeSheet';

const ApprovalPhonesPanel = ({ security }) => {
    const { t } = useTranslation();
    const [sheet, setSheet] = useState(null);
    const { phones, ownPhone, thisPhone, authenticatorAddedAt } = security;
    // With no lock and no authenticator, this phone would spend a recovery code on each of its own sign-ins.
    const needsLock = !thisPhone.hasLock && !authenticatorAddedAt;
    return (
        <>
            <Panel
                title={t('security.phones.heading')}
                note={t(needsLock && !ownPhone ? 'security.phones.needsLock' : 'security.phones.note')}
            >
                {phones.map((phone) => (
                    <ListRow
                        key={phone.id}
                        icon="cellphone-check"
                        title={phone.deviceName}
                        subtitle={joinFacts(
                            phone === ownPhone && t('security.thisPhone'),
                            t('security.addedOn', { date: formatInstant(phone.addedAt, 'medium') }),
                        )}
                        below={
                            phone.isSuspended ? (
                                <StatusLabel tone="warning" label={t('security.phones.suspended')} />
                            ) : null
                        }
                        trailing={
                            <IconButton
                                icon="trash-can-outline"
                                tone="muted"
                                label={t('security.phones.remove', { name: phone.deviceName })}
                                onPress={() => setSheet({ change: 'removePhone', phone, destructive: true })}
                            />
                        }
                    />
                ))}
                {ownPhone ? null : (
                    <ListRow
                        icon="plus"
                        tone="accent"
                        title={t('security.phones.register')}
                        chevron={false}
                        disabled={needsLock}
                        onPress={() => setSheet({ change: 'registerPhone' })}
                    />
                )}
            </Panel>
            {sheet ? (
                <FactorChangeSheet security={security} {...sheet} onClose={() => setSheet(null)} />
            ) : null}
        </>
    );
};

export default ApprovalPhonesPanel;
