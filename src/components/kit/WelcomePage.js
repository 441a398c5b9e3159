// The screens before sign-in: a centred white column under the logo.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Logo from './Logo';
import Page from './Page';
import Text from './Text';

const WelcomePage = ({ title, message, footer, children }) => (
    <Page plain footer={footer} contentStyle={styles.column}>
        <View style={styles.intro}>
            <Logo size={56} />
            <Text role="heading" aria-level={1} variant="display" centered style={styles.title}>
                {title}
            </Text>
            {message ? (
                <Text tone="muted" centered>
                    {message}
                </Text>
            ) : null}
        </View>
        {children}
    </Page>
);

const styles = StyleSheet.create({
    column: {
        flexGrow: 1,
        maxWidth: 440,
        justifyContent: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.xl,
        paddingTop: 0,
    },
    intro: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.sm },
    title: { marginTop: spacing.md },
});

export default WelcomePage;
