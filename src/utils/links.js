// Hands a web address, a call or an e-mail over to the phone's own apps.
import { t } from 'i18next';
import { Linking } from 'react-native';
import { showToast } from './toast';

export const openLink = (url) => Linking.openURL(url).catch(() => showToast(t('common.noApp'), 'danger'));

// The "(0)" of "+44 (0)117…" is not dialled, and a comma pauses before an extension.
const dialled = (phone) =>
    phone
        .replace(/^(\+\d+\s*)\(0\)/, '$1')
        .replace(/e?xt?/i, ',')
        .replace(/[^\d+,]/g, '');

export const call = (phone) => openLink(`tel:${dialled(phone)}`);

export const writeTo = (email) => openLink(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`);
