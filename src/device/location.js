// The phone's position, while the app is in use.
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
    PERMISSIONS,
    RESULTS,
    checkLocationAccuracy,
    checkMultiple,
    requestLocationAccuracy,
    requestMultiple,
} from 'react-native-permissions';

const WATCH = { enableHighAccuracy: true, maximumAge: 0, distanceFilter: 0, interval: 1000 };

// Play services start a watch a moment after it is asked for. One that is cleared before then runs for ever.
const START_TIME = Platform.OS === 'android' ? 1000 : 0;

const statusesOf = (permissions, ask) => (ask ? requestMultiple : checkMultiple)(permissions);

// Android offers precise location only when both permissions are asked for together.
const androidPermission = async (ask) => {
    const { ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse } = PERMISSIONS.ANDROID;
    const statuses = await statusesOf([fine, coarse], ask);
    if (statuses[fine] === RESULTS.GRANTED) {
        return 'granted';
    }
    return statuses[coarse] === RESULTS.GRANTED ? 'approximate' : 'denied';
};

const iosPermission = async (ask) => {
    const whenInUse = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;
    if ((await statusesOf([whenInUse], ask))[whenInUse] !== RESULTS.GRANTED) {
        return 'denied';
    }
    if (ask) {
        // The purpose's words are in Info.plist. This rejects when iOS will not show the question.
        await requestLocationAccuracy({ purposeKey: 'Clock' }).catch(() => {});
    }
    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
};

let receiver = null;
let watcher = null;

const startReceiver = () => {
    // The fused provider finds a position indoors. A phone without Play services keeps the plain one.
    Geolocation.setRNConfiguration({
        skipPermissionRequests: true,
        authorizationLevel: 'whenInUse',
        enableBackgroundLocationUpdates: false,
        locationProvider: 'playServices',
    });
    let firstTimestamp;
    const report = ({ coords, timestamp, mocked }) => {
        // iOS marks a position that is not valid with a negative accuracy.
        if (coords.accuracy < 0) {
            return;
        }
        firstTimestamp ??= timestamp;
        watcher?.onFix({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            mocked: Boolean(mocked),
            // The first fix may be an old one. Later ones are live, but can carry satellite time.
            takenAt: timestamp > firstTimestamp ? Date.now() : Math.min(timestamp, Date.now()),
        });
    };
    const watchId = Geolocation.watchPosition(report, () => watcher?.onFailure(), WATCH);
    return { watchId, startedAt: Date.now() };
};

const stopReceiver = () => {
    Geolocation.clearWatch(receiver.watchId);
    receiver = null;
};

export const location = {
    /** Gives `granted`, `approximate` or `denied`. With `ask`, the system may show its question first. */
    permission: ({ ask }) => (Platform.OS === 'android' ? androidPermission : iosPermission)(ask),

    /**
     * Reports each `{ lat, lng, accuracyM, mocked, takenAt }`, timed by the phone's clock, and gives the function
     * that stops. One watch runs at a time. A failure may pass: fixes can still follow it.
     */
    watch: (onFix, onFailure) => {
        receiver ??= startReceiver();
        clearTimeout(receiver.stopping);
        watcher = { onFix, onFailure };
        return () => {
            watcher = null;
            // Timers stop in the background, so one is set only while there is something to wait for.
            if (Date.now() - receiver.startedAt < START_TIME) {
                receiver.stopping = setTimeout(stopReceiver, START_TIME);
            } else {
                stopReceiver();
            }
        };
    },
};
