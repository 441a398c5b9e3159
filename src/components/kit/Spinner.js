// Shows that something is under way.
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../theme';

const Spinner = ({ tone = 'accent', ...props }) => {
    const { t } = useTranslation();
    return <ActivityIndicator aria-label={t('common.loading')} color={usePalette()[tone]} {...props} />;
};

export default Spinner;
