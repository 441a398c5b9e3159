// The flags of a day or an event. A mocked position is marked for managers and HR, not for its owner.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/session';
import { spacing } from '../../theme';
import { StatusLabel } from '../kit';

const TONES = { missingOut: 'warning', unconfirmed: 'warning', mocked: 'danger', offsite: 'accent' };

const FlagLabels = ({ flags, employeeId, children }) => {
    const { t } = useTranslation();
    const isOwn = useAccount().employeeId === employeeId;
    const shown = flags.filter((flag) => !(isOwn && flag === 'mocked'));
    return shown.length > 0 || children ? (
        <View style={styles.flags}>
            {children}
            {shown.map((flag) => (
                <StatusLabel key={flag} label={t(`attendance.flags.${flag}`)} tone={TONES[flag]} />
            ))}
        </View>
    ) : null;
};

const styles = StyleSheet.create({
    flags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});

export default FlagLabels;
