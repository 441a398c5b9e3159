// Catches a crash while drawing, and offers a fresh start instead of a blank screen.
import { t } from 'i18next';
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme';
import Placeholder from './Placeholder';

const Crashed = ({ onRestart }) => (
    <View style={[styles.page, { backgroundColor: usePalette().page }]}>
        <Placeholder
            icon="alert-circle-outline"
            tone="danger"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
            action={{ label: t('common.crash.restart'), onPress: onRestart }}
        />
    </View>
);

class CrashBoundary extends Component {
    state = { hasCrashed: false };

    static getDerivedStateFromError() {
        return { hasCrashed: true };
    }

    render() {
        return this.state.hasCrashed ? (
            <Crashed onRestart={() => this.setState({ hasCrashed: false })} />
        ) : (
            this.props.children
        );
    }
}

const styles = StyleSheet.create({
    page: { flex: 1, justifyContent: 'center' },
});

export default CrashBoundary;
