// The position that the panel has set for the phones.
import sites from '../seed/sites.json';

const SETTING = 'dev:position';
const METRES_PER_DEGREE = 111_195;

const southOfOffice = (metres, accuracyM) => ({
    lat: sites[0].lat - metres / METRES_PER_DEGREE,
    lng: sites[0].lng,
    accuracyM,
});

export const POSITIONS = {
    "The browser's own": null,
    'At a site': southOfOffice(40, 12),
    '5 km away': southOfOffice(5000, 18),
    'Poor accuracy': southOfOffice(40, 350),
    Denied: 'denied',
};

export const chosenPositionName = () => localStorage.getItem(SETTING) ?? Object.keys(POSITIONS)[0];

export const choosePosition = (name) => {
    localStorage.setItem(SETTING, name);
    // The browser tells only the other windows.
    window.dispatchEvent(new StorageEvent('storage', { key: SETTING }));
};

export const onPositionChosen = (onChosen) => {
    const report = ({ key }) => key === SETTING && onChosen();
    window.addEventListener('storage', report);
    return () => window.removeEventListener('storage', report);
};

/** `{ lat, lng, accuracyM }`, `denied`, or null for the browser's own. */
export const chosenPosition = () => POSITIONS[chosenPositionName()];
