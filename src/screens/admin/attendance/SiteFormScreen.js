// Adds, changes or deletes a site.
import { coordinatesText } from '@staffroom/functions/domain/attendance/coordinates';
import { RADIUS } from '@staffroom/functions/domain/attendance/sites';
import { itemOf } from '@staffroom/functions/domain/catalog';
import { useTranslation } from 'react-i18next';
import PositionFailure from '../../../components/attendance/PositionFailure';
import { Button, ConfirmButton, FormPage, FormText, IconButton, MissingPage } from '../../../components/kit';
import { useAsOpened } from '../../../hooks/asOpened';
import { useTakeFix } from '../../../hooks/position';
import { useCatalog } from '../../../hooks/session';
import { useDeleteSite, useSiteForm } from '../../../hooks/sites';
import { accuracyText } from '../../../utils/attendanceText';

const CentreField = ({ form }) => {
    const { t } = useTranslation();
    const fix = useTakeFix();
    const fill = (position) =>
        form.setValue('centre', coordinatesText(position), { shouldDirty: true, shouldValidate: true });
    const showsFix = fix.data && form.watch('centre') === coordinatesText(fix.data);
    return (
        <>
            <FormText
                form={form}
                name="centre"
                next="radiusM"
                label={t('attendance.sites.centre')}
                hint={showsFix ? accuracyText(fix.data) : t('attendance.sites.centreHint')}
                autoCapitalize="none"
                autoCorrect={false}
            />
            <PositionFailure failure={fix.error} onPermitted={fix.reset} />
            <Button
                variant="secondary"
                icon="crosshairs-gps"
                label={t('attendance.sites.useMine')}
                busy={fix.isPending}
                onPress={() => fix.mutate(null, { onSuccess: fill })}
            />
        </>
    );
};

const DeleteButton = ({ site, form, onDeleted }) => {
    const { t } = useTranslation();
    const deletion = useDeleteSite();
    const remove = () => {
        // Leaving must not ask about unsaved changes to a site that is gone.
        form.reset();
        return deletion.mutateAsync(site.id).then(onDeleted);
    };
    return (
        <ConfirmButton
            destructive
            as={IconButton}
            icon="trash-can-outline"
            label={t('attendance.sites.delete')}
            question={{
                title: t('attendance.sites.deleteTitle', { name: site.name }),
                message: t('attendance.sites.deleteMessage'),
                confirmLabel: t('common.delete'),
            }}
            onConfirm={remove}
        />
    );
};

const SiteForm = ({ site, onDone }) => {
    const { t } = useTranslation();
    const form = useSiteForm(site, onDone);
    return (
        <FormPage
            form={form}
            title={t(site ? 'attendance.sites.edit' : 'attendance.sites.add')}
            actions={site ? <DeleteButton site={site} form={form} onDeleted={onDone} /> : null}
        >
            <FormText form={form} name="name" next="centre" label={t('attendance.sites.name')} />
            <CentreField form={form} />
            <FormText
                last
                form={form}
                name="radiusM"
                label={t('attendance.sites.radius')}
                hint={t('attendance.sites.radiusHint', RADIUS)}
                inputMode="numeric"
            />
        </FormPage>
    );
};

const SiteFormScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const id = route.params?.id;
    const sites = useCatalog('sites');
    const stored = itemOf(sites.data, id);
    const opened = useAsOpened(stored);
    const site = stored ?? opened;
    return site || !id ? (
        <SiteForm site={site} onDone={navigation.goBack} />
    ) : (
        <MissingPage title={t('attendance.sites.edit')} query={sites} />
    );
};

export default SiteFormScreen;
