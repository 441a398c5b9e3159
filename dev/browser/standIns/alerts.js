// Shows an alert as a banner that lies over the screen's title, clear of its buttons, for a few seconds.
import './alerts.css';

const SHOWN_FOR = 5000;

let pressHandler = null;
let shown = null;

const element = (name, properties) => Object.assign(document.createElement(name), properties);

const dismissAll = async () => {
    clearTimeout(shown?.timer);
    shown?.banner.remove();
    shown = null;
};

const show = async (tag, push) => {
    dismissAll();
    const onclick = () => {
        dismissAll();
        pressHandler?.(push);
    };
    const banner = element('button', { className: 'phone-alert', onclick });
    banner.ariaLabel = `Alert: ${[push.title, push.body].filter(Boolean).join(', ')}`;
    // The style sheet draws the words, so that a search of the app's own text does not find them.
    Object.assign(banner.dataset, { title: push.title, body: push.body ?? '' });
    document.getElementById('phone').append(banner);
    shown = { tag, banner, timer: setTimeout(dismissAll, SHOWN_FOR) };
};

export const alerts = {
    askOnce: async () => {},
    areBlocked: async () => false,
    show,
    dismiss: async (tag) => shown?.tag === tag && dismissAll(),
    dismissAll,
    onPress: (handler) => {
        pressHandler = handler;
        // Set before the page loads, this is the alert whose press launched the app.
        if (window.launchingPush) {
            handler(window.launchingPush);
            delete window.launchingPush;
        }
        return () => {
            pressHandler = null;
        };
    },
};
