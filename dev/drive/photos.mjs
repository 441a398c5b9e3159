// Picking a photo, as a person would.
import sharp from 'sharp';
import { button } from './phone.mjs';

export const plainPhoto = (background) =>
    sharp({ create: { width: 800, height: 600, channels: 3, background } })
        .jpeg()
        .toBuffer();

export const pickPhoto = async (page, buttonName, buffer) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, buttonName).click();
    await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
};
