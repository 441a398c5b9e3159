// The browser's own position, unless the panel has set another.
import { chosenPosition, onPositionChosen } from '../position';

const askBrowser = () =>
    new Promise((resolve) => {
        navigator.geolocation.getCurrentPosition(
            () => resolve('granted'),
            (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
            { timeout: 5000, maximumAge: Infinity },
        );
    });

// A computer that stands still keeps the time of its last move, so a fix is timed as it arrives.
const watchChosen = (onFix, onFailure) => {
    const report = (position) => onFix({ ...position, mocked: false, takenAt: Date.now() });
    const chosen = chosenPosition();
    if (chosen) {
        const timer = setTimeout(() => (chosen === 'denied' ? onFailure() : report(chosen)));
        return () => clearTimeout(timer);
    }
    const watchId = navigator.geolocation.watchPosition(
        ({ coords }) => report({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
        onFailure,
        { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(watchId);
};

export const location = {
    permission: async ({ ask }) => {
        if (chosenPosition()) {
            return chosenPosition() === 'denied' ? 'denied' : 'granted';
        }
        const { state } = await navigator.permissions.query({ name: 'geolocation' });
        if (state !== 'prompt') {
            return state;
        }
        return ask ? askBrowser() : 'denied';
    },

    watch: (onFix, onFailure) => {
        let stop = watchChosen(onFix, onFailure);
        const stopFollowingPanel = onPositionChosen(() => {
            stop();
            stop = watchChosen(onFix, onFailure);
        });
        return () => {
            stopFollowingPanel();
            stop();
        };
    },
};
