// What stands in for balances and the form until HR has added a leave type.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsHr } from '../../hooks/session';

export const useNoTypesPlaceholder = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isHr = useIsHr();
    return {
        icon: 'calendar-heart-outline',
        title: t('common.nothingYet'),
        message: t(isHr ? 'leave.types.emptyHint' : 'leave.types.waitingForHr'),
        action: isHr
            ? { label: t('leave.types.add'), onPress: () => navigation.navigate('LeaveType') }
            : null,
    };
};
