// Steps through weeks, months or years. `previous` and `next` are `{ label, onPress, disabled }`.
import { StyleSheet, View } from 'react-native';
import IconButton from './IconButton';
import Text from './Text';

const PeriodStepper = ({ title, previous, next }) => (
    <View style={styles.stepper}>
        <IconButton icon="chevron-left" {...previous} />
        <Text variant="title" centered aria-live="polite" style={styles.title}>
            {title}
        </Text>
        <IconButton icon="chevron-right" {...next} />
    </View>
);

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
});

export default PeriodStepper;
