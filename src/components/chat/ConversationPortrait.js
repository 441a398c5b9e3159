// The other person's portrait, or the mark of a group.
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme';
import { Icon } from '../kit';
import PersonPortrait from '../people/PersonPortrait';

const ConversationPortrait = ({ peer, size }) => {
    const backgroundColor = usePalette().accentSoft;
    return peer ? (
        <PersonPortrait person={peer} size={size} />
    ) : (
        <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
            <Icon name="account-multiple-outline" size={size * 0.55} tone="accent" />
        </View>
    );
};

const styles = StyleSheet.create({
    disc: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});

export default ConversationPortrait;
