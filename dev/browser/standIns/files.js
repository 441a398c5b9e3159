// The browser's file chooser and a download, in place of the phone's picker and save sheet.

const chooseFile = () =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.addEventListener('change', () => resolve(input.files[0]));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
    });

const base64Of = (file) =>
    new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(file);
    });

export const files = {
    pick: async ({ mostBytes }) => {
        const file = await chooseFile();
        return file ? { name: file.name, data: file.size > mostBytes ? null : await base64Of(file) } : null;
    },

    save: async ({ name, mimeType, text }) => {
        const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        URL.revokeObjectURL(href);
        return true;
    },
};
