// One stack, whose routes are those that the session's role may open.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { STAFF } from '@staffroom/functions/domain/roles';
import { useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useSessionStore } from '../context/sessionStore';
import BackgroundWork from './BackgroundWork';
import { linkingFor } from './linking';
import { ownScreenRouter } from './ownScreenRouter';
import { routesFor } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

// Each page draws its own bar.
const SCREEN_OPTIONS = { headerShown: false };
const KEEP_TITLE = { enabled: false };

const useNavigationTheme = () => {
    const { dark, palette } = useTheme();
    return useMemo(() => {
        const { accent, page, surface, text, border } = palette;
        const colors = {
            primary: accent,
            background: page,
            card: surface,
            text,
            border,
            notification: accent,
        };
        return { ...DefaultTheme, dark, colors };
    }, [dark, palette]);
};

const RoleNavigator = ({ role, isAtLaunch }) => {
    const [isReady, setIsReady] = useState(false);
    const linking = useMemo(() => linkingFor(role), [role]);
    // The link that launched the app belongs to whoever was signed in then.
    const initialState = isAtLaunch ? undefined : { routes: [{ name: linking.config.initialRouteName }] };
    return (
        <NavigationContainer
            theme={useNavigationTheme()}
            linking={linking}
            initialState={initialState}
            documentTitle={KEEP_TITLE}
            onReady={() => setIsReady(true)}
        >
            <Stack.Navigator
                UNSTABLE_router={ownScreenRouter}
                screenOptions={SCREEN_OPTIONS}
                initialRouteName={linking.config.initialRouteName}
            >
                {STAFF.includes(role) ? <Stack.Screen name="Tabs" component={TabNavigator} /> : null}
                {routesFor(role).map(({ name, screen }) => (
                    <Stack.Screen key={name} name={name} getComponent={screen} />
                ))}
            </Stack.Navigator>
            {isReady ? <BackgroundWork role={role} /> : null}
        </NavigationContainer>
    );
};

const StartedNavigator = () => {
    const account = useSessionStore((state) => (state.status === 'signedIn' ? state.account : null));
    const key = `${account?.sessionId}:${account?.role}`;
    const [launchKey, setLaunchKey] = useState(key);
    if (launchKey && key !== launchKey) {
        setLaunchKey(null);
    }
    return <RoleNavigator key={key} role={account?.role ?? null} isAtLaunch={key === launchKey} />;
};

const RootNavigator = () =>
    useSessionStore((state) => state.status === 'starting') ? null : <StartedNavigator />;

export default RootNavigator;
