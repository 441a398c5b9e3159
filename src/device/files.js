// The phone's file picker and save sheet. Such files hold pay and personal details, so no copy outlasts
// the call.
import {
    errorCodes,
    isErrorWithCode,
    keepLocalCopy,
    pick,
    saveDocuments,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

const unlessCancelled = (error) => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
    }
    throw error;
};

// Android copies the picked file into the cache. iOS has already made a copy, which this moves there.
const bringIntoCache = async ({ uri }) => {
    const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: 'picked' }],
        destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
        throw new Error(copy.copyError);
    }
    return decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'));
};

export const files = {
    /**
     * Gives `{ name, data }` in base64, or null when cancelled. A file over `mostBytes` has null `data`.
     * Any type may be picked, because Android's file providers disagree about that of a CSV.
     */
    pick: async ({ mostBytes }) => {
        const [picked] = await pick().catch(unlessCancelled);
        if (!picked) {
            return null;
        }
        const path = await bringIntoCache(picked);
        try {
            const { size } = await BlobUtil.fs.stat(path);
            const data = size > mostBytes ? null : await BlobUtil.fs.readFile(path, 'base64');
            return { name: picked.name, data };
        } finally {
            await BlobUtil.fs.unlink(path);
        }
    },

    /** Gives whether the file was saved: false when cancelled. */
    save: async ({ name, mimeType, text }) => {
        const path = `${BlobUtil.fs.dirs.CacheDir}/${name}`;
        await BlobUtil.fs.writeFile(path, text, 'utf8');
        try {
            const [saved] = await saveDocuments({
                sourceUris: [`file://${encodeURI(path)}`],
                fileName: name,
                mimeType,
                copy: true,
            }).catch(unlessCancelled);
            if (saved?.error) {
                throw new Error(saved.error);
            }
            return Boolean(saved);
        } finally {
            await BlobUtil.fs.unlink(path);
        }
    },
};
