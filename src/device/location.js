// The phone's position, while the app is in use.
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
    PERMISSIONS,
    RESULTS,
    checkLocationAccuracy,
    checkMultiple,
    openSettings,
    requestMultiple,
} from 'react-native-permissions';

const WATCH = { enableHighAccuracy: true, maximumAge: 0, distanceFilter: 0, interval: 1000 };

// Android offers precise location only when both permissions are asked for together.
const androidPermission = async (statusesOf) => {
    const { ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse } = PERMISSIONS.ANDROID;
    const statuses = await statusesOf([fine, coarse]);
    if (statuses[fine] === RESULTS.GRANTED) {
        return 'granted';
    }
    return statuses[coarse] === RESULTS.GRANTED ? 'approximate' : 'denied';
};

const iosPermission = async (statusesOf) => {
    const whenInUse = PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;
    if ((await statusesOf([whenInUse]))[whenInUse] !== RESULTS.GRANTED) {
        return 'denied';
    }
    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
};

export const location = {
    /** Gives `granted`, `approximate` or `denied`. With `ask`, the system may show its question first. */
    permission: ({ ask }) =>
        (Platform.OS === 'android' ? androidPermission : iosPermission)(
            ask ? requestMultiple : checkMultiple,
        ),

    /**
     * Reports each `{ lat, lng, accuracyM, mocked, takenAt }`, timed by the phone's clock, and gives the function
     * that stops. A failure may pass: fixes can still follow it.
     */
    watch: (onFix, onFailure) => {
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
            onFix({
                lat: coords.latitude,
                lng: coords.longitude,
                accuracyM: coords.accuracy,
                mocked: Boolean(mocked),
                // The first fix may be an old one. Later ones are live, but can carry satellite time.
                takenAt: timestamp > firstTimestamp ? Date.now() : Math.min(timestamp, Date.now()),
            });
        };
        const watchId = Geolocation.watchPosition(report, onFailure, WATCH);
        return () => Geolocation.clearWatch(watchId);
    },

    openSettings: () => openSettings('application'),
};
