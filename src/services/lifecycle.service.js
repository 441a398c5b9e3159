// Tells the server cache when the phone is online and the app in front, and keeps access fresh meanwhile.
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { device } from '../context/handedIn';
import { closeUnwatchedListeners, reopenFailedListeners } from './listener.service';
import { keepMirror } from './mirror.service';
import { ensureAccess } from './session.service';
import { setStoreOnline } from './store.service';

const ACCESS_CHECK_INTERVAL = 30_000;

// Open listeners make no request that would renew their token. A failure waits for the next check.
const keepListening = () => ensureAccess().then(reopenFailedListeners, () => {});

export const followDevice = () => {
    const appState = AppState.addEventListener('change', (state) =>
        focusManager.setFocused(state === 'active'),
    );
    const timer = setInterval(keepListening, ACCESS_CHECK_INTERVAL);
    const stops = [
        onlineManager.subscribe(setStoreOnline),
        device.network.watch((isOnline) => onlineManager.setOnline(isOnline)),
        keepMirror(),
        closeUnwatchedListeners(),
        () => appState.remove(),
        () => clearInterval(timer),
    ];
    return () => stops.forEach((stop) => stop());
};
