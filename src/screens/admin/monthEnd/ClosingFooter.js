// Closes a month, once nothing stands in the way and HR has seen what would stay unsettled.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, ConfirmSheet } from '../../../components/kit';
import { useCloseMonth } from '../../../hooks/monthEnd';
import { refusalText } from '../../../i18n/refusalText';

const ClosingFooter = ({ month, review }) => {
    const { t } = useTranslation();
    const [isAsking, setIsAsking] = useState(false);
    const closing = useCloseMonth(month);
    const unsettled = ['missingClockOuts', 'approvals'].filter((section) => review[section].length > 0);
    return (
        <>
            {review.obstacle ? <Callout tone="warning" message={refusalText(review.obstacle)} /> : null}
            <Button
                icon="lock-outline"
                label={t('monthEnd.close.action', { month })}
                disabled={Boolean(review.obstacle)}
                onPress={() => setIsAsking(true)}
            />
            <ConfirmSheet
                visible={isAsking}
                title={t('monthEnd.close.question', { month })}
                message={t('monthEnd.close.message')}
                confirmLabel={t('monthEnd.close.confirm')}
                onConfirm={closing.mutateAsync}
                onClose={() => setIsAsking(false)}
            >
                {unsettled.map((section) => (
                    <Callout
                        key={section}
                        tone="warning"
                        message={t(`monthEnd.close.${section}`, { count: review[section].length })}
                    />
                ))}
            </ConfirmSheet>
        </>
    );
};

export default ClosingFooter;
