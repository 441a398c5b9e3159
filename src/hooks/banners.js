// The welcome banner's photos, and HR's changes to them.
import { bannerInput, bannersOf, newBannerInput } from '@staffroom/functions/domain/updates/banners';
import { t } from 'i18next';
import { act } from '../services/action.service';
import { uploadPhoto } from '../services/photo.service';
import { useAction } from './data';
import { useActionForm } from './form';
import { useCatalog } from './session';

export const useBanners = () => useCatalog('banners', { select: bannersOf });

/** For a stored banner, or a new one that brings its picked `image`. */
export const useBannerForm = ({ id, imageUrl, image, caption, active = true }, onDone) =>
    useActionForm({
        schema: imageUrl ? bannerInput : newBannerInput,
        defaults: { id, image, caption: caption ?? '', active },
        send: (input) => (imageUrl ? act('changeBanner', input) : uploadPhoto('addBanner', input)),
        success: t('updates.banners.saved'),
        onDone,
    });

export const useMoveBanner = () => useAction((place) => act('moveBanner', place));

export const useRemoveBanner = () =>
    useAction((id) => act('removeBanner', { id }), { success: t('updates.banners.removed') });
