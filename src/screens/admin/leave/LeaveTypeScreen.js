// Adds a leave type, or changes the one whose `id` is given.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout, FormField, FormPage, FormText, MissingPage, SwitchBox } from '../../../components/kit';
import { useLeaveTypeForm, useLeaveTypes, useThisYear } from '../../../hooks/leave';

const LeaveTypeForm = ({ type, onDone }) => {
    const { t } = useTranslation();
    const year = useThisYear();
    const form = useLeaveTypeForm(type, onDone);
    const uncapped = useWatch({ control: form.control, name: 'uncapped' });
    const field = (name) => ({
        form,
        name,
        label: t(`leave.types.fields.${name}`),
        hint: t(`leave.types.hints.${name}`),
    });
    return (
        <FormPage form={form} title={t(type ? 'leave.types.edit' : 'leave.types.add')}>
            <FormText {...field('name')} next={uncapped ? null : 'annualDays'} />
            {uncapped ? null : (
                <>
                    <FormText {...field('annualDays')} inputMode="decimal" next="carryOverCap" />
                    <FormText {...field('carryOverCap')} inputMode="decimal" />
                </>
            )}
            <FormField as={SwitchBox} {...field('uncapped')} />
            <FormField as={SwitchBox} {...field('requiresReason')} />
            {type ? (
                <>
                    <FormField as={SwitchBox} {...field('retired')} />
                    <Callout message={t('leave.types.appliesFrom', { year })} />
                </>
            ) : null}
        </FormPage>
    );
};

const LeaveTypeScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const types = useLeaveTypes();
    const id = route.params?.id;
    const type = types.data?.find((each) => each.id === id);
    return id && !type ? (
        <MissingPage title={t('leave.types.edit')} query={types} />
    ) : (
        <LeaveTypeForm type={type} onDone={navigation.goBack} />
    );
};

export default LeaveTypeScreen;
