// A large figure that is good only for a while: a challenge's match number, or an authenticator code.
import { StyleSheet } from 'react-native';
import { Panel, Text } from '../kit';
import Countdown from './Countdown';

const TimedFigure = ({ caption, figure, ...countdown }) => (
    <Panel padded>
        <Text variant="detail" centered>
            {caption}
        </Text>
        <Text variant="display" centered tabular style={styles.figure}>
            {figure}
        </Text>
        <Countdown {...countdown} />
    </Panel>
);

const styles = StyleSheet.create({
    figure: { fontSize: 36, lineHeight: 44, letterSpacing: 1 },
});

export default TimedFigure;
