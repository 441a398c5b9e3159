// Drives the app on React Native's own components, as a person and their phone would.
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { deleteApp } from 'firebase/app';
import { DeviceEventEmitter, Linking } from 'react-native';
import { openEmulatedFirebase } from '../../dev/emulatedFirebase';
import { ports } from '../../dev/stack/attach.mjs';
import { API_KEY, HOST, PROJECT_ID } from '../../dev/stack/settings.mjs';
import App from '../../src/App';
import { queryClient } from '../../src/context/queryClient';
import { signOut } from '../../src/services/session.service';

const SAFE_AREA = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

configure({ asyncUtilTimeout: 30_000 });

// The emulators answer when they will, not inside `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// The preset's Linking drops its listeners.
Linking.addEventListener.mockImplementation((name, listener) =>
    DeviceEventEmitter.addListener(name, listener),
);

/** Gives the function that closes the app again. */
export const launch = (device) => {
    const firebase = openEmulatedFirebase({ projectId: PROJECT_ID, apiKey: API_KEY, host: HOST, ports });
    render(<App firebase={firebase} device={device} />);
    fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', { nativeEvent: SAFE_AREA });
    return async () => {
        await signOut();
        screen.unmount();
        queryClient.clear();
        await deleteApp(firebase.auth.app);
    };
};

export const press = async (name) =>
    fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export const settle = () => waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));

export const followLink = (path) => act(() => DeviceEventEmitter.emit('url', { url: `staffroom:/${path}` }));

export const signIn = async ({ email, password }) => {
    await type('Work e-mail', email);
    await type('Password', password);
    await press('Sign in');
    await screen.findByText('Home');
};
