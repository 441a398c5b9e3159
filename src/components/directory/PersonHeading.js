// The top of a person's card or of one's own profile, with its actions beneath.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Panel, Text } from '../kit';
import PersonPortrait from '../people/PersonPortrait';

const PersonHeading = ({ person, children }) => (
    <Panel padded>
        <View style={styles.heading}>
            <PersonPortrait person={person} size={72} />
            <View style={styles.words}>
                <Text selectable role="heading" aria-level={2} variant="figure">
                    {person.fullName}
                </Text>
                {person.title ? <Text tone="muted">{person.title}</Text> : null}
            </View>
        </View>
        {children}
    </Panel>
);

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    words: { flex: 1, gap: 2 },
});

export default PersonHeading;
