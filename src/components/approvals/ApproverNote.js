// Says who will decide a waiting approval or, without `approvalId`, the next request. With nobody, it says
// how to fix that.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApprovers } from '../../hooks/approvals';
import { useIsHr } from '../../hooks/session';
import { Callout } from '../kit';

const ApproverNote = ({ approvalId = null }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const canFix = useIsHr();
    const { data } = useApprovers(approvalId);
    if (!data) {
        return null;
    }
    const [name, standIn] = data.names;
    if (!name) {
        const fix = { label: t('approvals.nobody.fix'), onPress: () => navigation.navigate('Employees') };
        return (
            <Callout
                tone="warning"
                title={t('approvals.nobody.title')}
                message={t('approvals.nobody.message')}
                action={canFix ? fix : null}
            />
        );
    }
    const person = standIn ? 'withStandIn' : 'person';
    return (
        <Callout
            icon="account-check-outline"
            message={t(`approvals.decider.${data.isHr ? 'hr' : person}`, { name, standIn })}
        />
    );
};

export default ApproverNote;
