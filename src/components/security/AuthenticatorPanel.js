// The account's authenticator, and the way to this phone's own codes.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../utils/format';
import { IconButton, ListRow, Panel } from '../kit';
import FactorChangeSheet from './FactorChangeSheet';

const AuthenticatorPanel = ({ security }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isRemoving, setIsRemoving] = useState(false);
    const { authenticatorAddedAt, thisPhone } = security;
    return (
        <>
            <Panel title={t('security.authenticator.heading')}>
                {authenticatorAddedAt ? (
                    <ListRow
                        icon="shield-key-outline"
                        title={t('security.authenticator.app')}
                        subtitle={t('security.addedOn', {
                            date: formatInstant(authenticatorAddedAt, 'medium'),
                        })}
                        trailing={
                            <IconButton
                                icon="trash-can-outline"
                                tone="muted"
                                label={t('security.authenticator.remove')}
                                onPress={() => setIsRemoving(true)}
                            />
                        }
                    />
                ) : (
                    <ListRow
                        icon="plus"
                        tone="accent"
                        title={t('security.setup.title')}
                        chevron={false}
                        onPress={() => navigation.navigate('AuthenticatorSetup')}
                    />
                )}
                <ListRow
                    icon="cellphone-key"
                    title={t('security.onPhone.title')}
                    subtitle={t(thisPhone.hasKey ? 'security.onPhone.kept' : 'security.onPhone.notKept')}
                    onPress={() => navigation.navigate('PhoneAuthenticator')}
                />
            </Panel>
            {isRemoving ? (
                <FactorChangeSheet
                    destructive
                    security={security}
                    change="removeAuthenticator"
                    onClose={() => setIsRemoving(false)}
                />
            ) : null}
        </>
    );
};

export default AuthenticatorPanel;
