// Brief confirmations. A failure that needs an answer belongs on the screen instead.
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHOWN_FOR = 3000;

let latest = null;

/** Draws the latest toast for whatever is left of its time. */
export const resumeToast = () => {
    const visibilityTime = latest?.until - Date.now();
    if (visibilityTime > 0) {
        Toast.show({ text1: latest.text, props: { tone: latest.tone }, visibilityTime });
    }
};

export const showToast = (text, tone = 'success') => {
    latest = { text, tone, until: Date.now() + SHOWN_FOR };
    resumeToast();
    AccessibilityInfo.announceForAccessibility(text);
};
