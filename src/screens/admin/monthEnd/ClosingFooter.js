// Closes a month, once nothing stands in the way and HR has seen what would stay unsettled.
import { useTranslation } from 'react-i18next';
import { Callout, ConfirmButton } from '../../../components/kit';
import { useCloseMonth } from '../../../hooks/monthEnd';
import { refusalText } from '../../../i18n/refusalText';

const ClosingFooter = ({ month, review }) => {
    const { t } = useTranslation();
    const closing = useCloseMonth(month);
    const unsettled = ['missingClockOuts', 'approvals'].filter((section) => review[section].length > 0);
    const warnings = unsettled.map((section) => (
        <Callout
            key={section}
            tone="warning"
            message={t(`monthEnd.close.${section}`, { count: review[section].length })}
        />
    ));
    return (
        <>
            {review.obstacle ? <Callout tone="warning" message={refusalText(review.obstacle)} /> : null}
            <ConfirmButton
                icon="lock-outline"
                label={t('monthEnd.close.action', { month })}
                disabled={Boolean(review.obstacle)}
                question={{
                    title: t('monthEnd.close.question', { month }),
                    message: t('monthEnd.close.message'),
                    confirmLabel: t('monthEnd.close.confirm'),
                    children: warnings,
                }}
                onConfirm={closing.mutateAsync}
            />
        </>
    );
};

export default ClosingFooter;
