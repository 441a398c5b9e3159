// Showing stored photos, and picking new ones.
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { device } from '../context/handedIn';
import { fetchPhoto, readKeptPhoto } from '../services/photo.service';
import { showToast } from '../utils/toast';
import { useAccount } from './session';

export const photoUriOf = (base64) => base64 && `data:image/jpeg;base64,${base64}`;

/**
 * The `uri` of the photo at `url`, once it has loaded. The server is asked only if the photo is still
 * wanted after `wait` milliseconds, so that rows which scroll past cost no reads.
 */
export const usePhoto = (url, { wait = 0, enabled = true } = {}) => {
    const { orgId } = useAccount();
    const load = async ({ signal }) => {
        const kept = await readKeptPhoto(url);
        if (kept) {
            return kept;
        }
        await new Promise((resume) => setTimeout(resume, wait));
        return signal.aborted ? null : fetchPhoto(orgId, url);
    };
    return useQuery({
        queryKey: ['photo', url],
        queryFn: load,
        select: photoUriOf,
        enabled: enabled && Boolean(url),
        networkMode: 'offlineFirst',
        staleTime: Infinity,
    }).data;
};

/** Opens the phone's picker, and calls `onPicked` with the photo in base64 unless the person cancels. */
export const pickPhoto = (onPicked) =>
    device.imagePicker.pick().then(
        (image) => image === null || onPicked(image),
        () => showToast(t('updates.pickFailed'), 'danger'),
    );
