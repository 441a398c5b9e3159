// Why an action failed, with a retry when the server did not answer. Draws nothing without a failure.
import { useTranslation } from 'react-i18next';
import { refusalText } from '../../i18n/refusalText';
import Callout from './Callout';
import { useSpoken } from './useSpoken';

const FailureNote = ({ failure, onRetry }) => {
    const { t } = useTranslation();
    const message = failure && refusalText(failure);
    useSpoken(message);
    if (!failure) {
        return null;
    }
    const canRetry = onRetry && failure.code === 'serverFailed';
    return (
        <Callout
            tone="danger"
            message={message}
            action={canRetry ? { label: t('common.retry'), onPress: onRetry } : null}
        />
    );
};

export default FailureNote;
