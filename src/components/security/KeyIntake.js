// Takes an authenticator key onto this phone, from its QR code or typed.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { device } from '../../context/handedIn';
import { useKeepScannedKey, useKeyForm } from '../../hooks/thisPhone';
import { corners } from '../../theme';
import { Button, Callout, DiscardSheet, FailureNote, FormText, Panel, SubmitButton, Text } from '../kit';

const Scan = ({ email }) => {
    const { t } = useTranslation();
    const keep = useKeepScannedKey(email);
    const [camera, setCamera] = useState('off');
    const take = (link) => {
        setCamera('off');
        keep.mutate(link);
    };
    if (camera === 'on') {
        return (
            <>
                <View style={styles.viewfinder}>
                    <device.QrScanner onScan={take} onFail={setCamera} />
                </View>
                <Button variant="secondary" label={t('common.cancel')} onPress={() => setCamera('off')} />
            </>
        );
    }
    const settings = { label: t('common.openSettings'), onPress: device.openSettings };
    return (
        <>
            <Text tone="muted">{t('security.onPhone.how')}</Text>
            {camera === 'off' ? (
                <FailureNote failure={keep.error} />
            ) : (
                <Callout
                    tone="warning"
                    message={t(`security.onPhone.camera.${camera}`)}
                    action={camera === 'denied' ? settings : null}
                />
            )}
            <Button icon="qrcode-scan" label={t('security.onPhone.scan')} onPress={() => setCamera('on')} />
        </>
    );
};

const KeyIntake = ({ email }) => {
    const { t } = useTranslation();
    const form = useKeyForm();
    return (
        <>
            <Panel padded>
                <Scan email={email} />
            </Panel>
            <Panel padded title={t('security.onPhone.orType')}>
                <FormText
                    last
                    form={form}
                    name="key"
                    label={t('security.onPhone.key')}
                    autoCapitalize="characters"
                    autoComplete="off"
                    autoCorrect={false}
                />
                <SubmitButton form={form} variant="secondary" label={t('security.onPhone.add')} />
            </Panel>
            <DiscardSheet form={form} />
        </>
    );
};

const styles = StyleSheet.create({
    viewfinder: { aspectRatio: 1, borderRadius: corners.md, overflow: 'hidden' },
});

export default KeyIntake;
