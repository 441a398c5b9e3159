// Brief confirmations. A failure that needs an answer belongs on the screen instead.
import Toast from 'react-native-toast-message';

export const showToast = (text, tone = 'success') =>
    Toast.show({ type: 'note', text1: text, props: { tone } });
