// Asks before what someone typed is thrown away.
import { useTranslation } from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

const DiscardSheet = ({ question }) => {
    const { t } = useTranslation();
    return (
        <ConfirmSheet
            destructive
            visible={question.isAsked}
            title={t('common.discard.title')}
            message={t('common.discard.message')}
            confirmLabel={t('common.discard.confirm')}
            cancelLabel={t('common.discard.keep')}
            onConfirm={question.leave}
            onClose={question.stay}
        />
    );
};

export default DiscardSheet;
