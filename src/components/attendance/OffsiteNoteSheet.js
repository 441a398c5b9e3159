// Asks for the note that an event outside every site needs.
import { nearestSite } from '@staffroom/functions/domain/attendance/sites';
import { useTranslation } from 'react-i18next';
import { useOffsiteNoteForm } from '../../hooks/clock';
import { usePosition } from '../../hooks/position';
import { useCatalogItems } from '../../hooks/session';
import { nearestSiteText } from '../../utils/attendanceText';
import { Callout, FormSheet, FormText } from '../kit';

const Whereabouts = () => {
    const { t } = useTranslation();
    const { fix } = usePosition();
    const sites = useCatalogItems('sites').data;
    return (
        <Callout
            icon="map-marker-outline"
            title={fix && sites ? nearestSiteText(nearestSite(sites, fix)) : null}
            message={t('attendance.offsite.message')}
        />
    );
};

const OffsiteNoteSheet = ({ type, send, onClose }) => {
    const { t } = useTranslation();
    const form = useOffsiteNoteForm(send);
    return (
        <FormSheet
            form={form}
            title={t('attendance.offsite.title')}
            submitLabel={t(`attendance.clock.${type}`)}
            onClose={onClose}
        >
            <Whereabouts />
            <FormText
                last
                autoFocus
                form={form}
                name="note"
                label={t('attendance.offsite.note')}
                placeholder={t('attendance.offsite.example')}
            />
        </FormSheet>
    );
};

export default OffsiteNoteSheet;
