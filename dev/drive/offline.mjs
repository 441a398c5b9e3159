// Restarts the app with no connection. A phone has the app installed, so its files are still served.

export const restartOffline = async (page, path = '/') => {
    await page.goto('about:blank');
    // The empty page comes over the network, or Chromium would not count it as local. The connection
    // goes before any of the app's code arrives.
    await page.context().setOffline(false);
    let disconnected;
    await page.route('**/build/**', async (route) => {
        disconnected ??= page.context().setOffline(true);
        await disconnected;
        await route.fulfill({ response: await route.fetch() });
    });
    await page.goto(path);
};
