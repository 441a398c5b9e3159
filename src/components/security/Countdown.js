// The time left until a `deadline`, out of a whole `span`.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSecondsUntil } from '../../hooks/time';
import { spacing } from '../../theme';
import { formatCountdown } from '../../utils/codeText';
import { Meter, Text } from '../kit';

const Countdown = ({ until, deadline, span }) => {
    const { t } = useTranslation();
    const seconds = useSecondsUntil(deadline);
    return (
        <View style={styles.countdown}>
            <Meter label={t('security.countdown.label')} fraction={(seconds * 1000) / span} />
            <Text role="timer" variant="detail" centered tabular>
                {t(`security.countdown.${until}`, { time: formatCountdown(seconds) })}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    countdown: { gap: spacing.sm },
});

export default Countdown;
