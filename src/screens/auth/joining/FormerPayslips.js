// Lets a leaver who is invited elsewhere see their old payslips, which joining would put out of reach.
import { useTranslation } from 'react-i18next';
import { Callout, FailureNote } from '../../../components/kit';
import { useContinueAsLeaver } from '../../../hooks/joining';

const FormerPayslips = () => {
    const { t } = useTranslation();
    const { mutate, isPending, error } = useContinueAsLeaver();
    return (
        <>
            <Callout
                tone="warning"
                message={t('people.join.endsPayslips')}
                action={{ label: t('people.join.openPayslips'), busy: isPending, onPress: mutate }}
            />
            <FailureNote failure={error} onRetry={mutate} />
        </>
    );
};

export default FormerPayslips;
