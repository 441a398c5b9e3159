// The providers and the navigator. Everything outside the app arrives as a prop.
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { CrashBoundary, KeyboardRoom, KitProvider, Toasts } from './components/kit';
import { handIn } from './context/handedIn';
import { queryClient } from './context/queryClient';
import { useSessionStore } from './context/sessionStore';
import './i18n';
import RootNavigator from './navigation/RootNavigator';
import { followDevice } from './services/lifecycle.service';
import { restoreSession } from './services/session.service';

const App = (outside) => {
    useState(() => handIn(outside));

    useEffect(() => {
        const stopFollowing = followDevice();
        // Android mounts the app again in a running process, as after Back or a change of text size.
        if (useSessionStore.getState().status === 'starting') {
            restoreSession();
        }
        return stopFollowing;
    }, []);

    return (
        <GestureHandlerRootView style={styles.root}>
            <KeyboardRoom initialMetrics={initialWindowMetrics}>
                <QueryClientProvider client={queryClient}>
                    <KitProvider>
                        <CrashBoundary>
                            <RootNavigator />
                        </CrashBoundary>
                        <Toasts />
                    </KitProvider>
                </QueryClientProvider>
            </KeyboardRoom>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    root: { flex: 1 },
});

export default App;
