// Restarting the app with no connection. A phone has the app installed, so its files are still served.
import { ports } from '../stack/attach.mjs';
import { urlOf } from '../stack/settings.mjs';

export const restartOffline = async (page, path = '/') => {
    await page.route(`${urlOf(ports.web)}/**`, async (route) =>
        route.fulfill({ response: await route.fetch() }),
    );
    await page.context().setOffline(true);
    await page.goto(path);
};
