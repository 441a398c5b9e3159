// Changing one's own phone number and photo, and HR's removal of someone else's photo.
import { ownPhoneInput } from '@staffroom/functions/domain/people/profile';
import { t } from 'i18next';
import { act } from '../services/action.service';
import { uploadPhoto } from '../services/photo.service';
import { useAction } from './data';
import { useActionForm } from './form';

export const useOwnPhoneForm = (phone, onDone) =>
    useActionForm({
        schema: ownPhoneInput,
        defaults: { phone: phone ?? '' },
        send: (input) => act('setOwnPhone', input),
        success: t('profile.phone.saved'),
        onDone,
    });

export const useSetOwnPhoto = () =>
    useAction((image) => uploadPhoto('setOwnPhoto', { image }), { success: t('profile.photo.saved') });

export const useRemoveOwnPhoto = () =>
    useAction(() => act('removeOwnPhoto'), { success: t('profile.photo.removed') });

export const useRemoveEmployeePhoto = () =>
    useAction((id) => act('removeEmployeePhoto', { id }), { success: t('profile.photo.removed') });
