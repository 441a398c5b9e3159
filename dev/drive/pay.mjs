// Passing the re-check and choosing a file, as a person would.
import { button } from './phone.mjs';

export const unlock = async (page) => {
    await button(page, 'Use device lock').click();
    await button(page, 'Unlock').click();
};

/** `file` is as dev/company/files.mjs makes it. */
export const chooseFile = async (page, { name, data }) => {
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
    await (
        await chooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(data, 'base64') });
};
