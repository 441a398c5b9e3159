// The browser's own idea of being online.

const EVENTS = ['online', 'offline'];

export const network = {
    watch: (onChange) => {
        const report = () => onChange(navigator.onLine);
        report();
        EVENTS.forEach((event) => window.addEventListener(event, report));
        return () => EVENTS.forEach((event) => window.removeEventListener(event, report));
    },
};
