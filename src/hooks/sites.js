// HR's changes to sites.
import { coordinatesText, parseCoordinates } from '@staffroom/functions/domain/attendance/coordinates';
import { siteInput } from '@staffroom/functions/domain/attendance/sites';
import { text } from '@staffroom/functions/domain/input';
import { t } from 'i18next';
import * as v from 'valibot';
import { act } from '../services/action.service';
import { newId } from '../utils/newId';
import { useAction } from './data';
import { useActionForm } from './form';

const USUAL_RADIUS_M = 100;

const typedSite = v.object({
    ...v.pick(siteInput, ['id', 'name']).entries,
    centre: v.pipe(text(100), v.transform(parseCoordinates), v.check(Boolean, 'attendance.coordinates')),
    radiusM: v.pipe(text(10), v.digits('wholeNumber'), v.transform(Number), siteInput.entries.radiusM),
});

export const useSiteForm = (site, onDone) =>
    useActionForm({
        schema: typedSite,
        defaults: {
            id: site?.id ?? newId(),
            name: site?.name ?? '',
            centre: site ? coordinatesText(site) : '',
            radiusM: String(site?.radiusM ?? USUAL_RADIUS_M),
        },
        isLive: Boolean(site),
        send: ({ centre, ...fields }) => act('saveSite', { ...fields, ...centre }),
        success: t('attendance.sites.saved'),
        onDone,
    });

export const useDeleteSite = () =>
    useAction((id) => act('deleteSite', { id }), { success: t('attendance.sites.deleted') });
