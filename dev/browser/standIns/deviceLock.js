// In place of the phone's lock, a prompt in the page. `localStorage['dev:deviceLock'] = 'none'` makes
// this a phone without one.

const BUTTON = 'min-height: 44px; padding: 0 20px; font: inherit';

const PROMPT = `
    <form method="dialog">
        <strong>Device lock</strong>
        <p></p>
        <button value="cancel" style="${BUTTON}">Cancel</button>
        <button value="unlock" style="${BUTTON}" autofocus>Unlock</button>
    </form>`;

const ask = (reason) =>
    new Promise((resolve) => {
        const prompt = Object.assign(document.createElement('dialog'), {
            innerHTML: PROMPT,
            ariaLabel: 'Device lock',
            style: 'padding: 24px; border: 0; border-radius: 16px; box-shadow: 0 0 0 100vmax #0006; font: 15px system-ui; text-align: center',
            onclose: () => {
                prompt.remove();
                resolve(prompt.returnValue === 'unlock');
            },
        });
        prompt.querySelector('p').textContent = reason;
        document.body.append(prompt);
        prompt.showModal();
    });

const isAvailable = async () => localStorage.getItem('dev:deviceLock') !== 'none';

export const deviceLock = {
    isAvailable,
    unlock: async ({ reason }) =>
        (await isAvailable()) ? ask(reason) : Promise.reject(new Error('No lock is set.')),
};
