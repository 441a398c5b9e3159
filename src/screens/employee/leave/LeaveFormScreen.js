// Applying for leave or, for HR, recording someone else's. The days are counted as the dates are picked.
import { yearOf } from '@staffroom/functions/domain/days';
import { balanceOf } from '@staffroom/functions/domain/leave/balance';
import { typesOf } from '@staffroom/functions/domain/leave/types';
import { useTranslation } from 'react-i18next';
import ApproverNote from '../../../components/approvals/ApproverNote';
import {
    Callout,
    ChoiceBox,
    DateBox,
    FailureNote,
    FormField,
    FormPage,
    FormText,
    MissingPage,
    Page,
    Placeholder,
    SwitchBox,
} from '../../../components/kit';
import LeaveTally from '../../../components/leave/LeaveTally';
import SkippedDays from '../../../components/leave/SkippedDays';
import { useNoTypesPlaceholder } from '../../../components/leave/useNoTypesPlaceholder';
import { useLeaveForm, useLeaveRecords } from '../../../hooks/leave';
import { useAccount, useToday } from '../../../hooks/session';
import { refusalText } from '../../../i18n/refusalText';
import { formatDaysLeft } from '../../../utils/leaveText';

const LeaveForm = ({ records, types, title, onDone }) => {
    const { t } = useTranslation();
    const today = useToday();
    const { form, isOwn, preview } = useLeaveForm({ records, leaveTypeId: types[0].id, onDone });
    const { leaveTypeId, startDate, endDate } = form.getValues();
    const needsReason = types.find(({ id }) => id === leaveTypeId)?.requiresReason;
    const problem = form.isSaving ? null : preview.problem;
    const typeOptions = types.map((type) => ({
        value: type.id,
        label: type.name,
        detail: formatDaysLeft(balanceOf({ ...records, type, year: yearOf(startDate ?? today) })),
    }));

    const field = (name) => ({
        form,
        name,
        label: t(`leave.form.fields.${name}`),
        ...(problem?.field === name && { error: refusalText(problem) }),
    });
    const keepEndAfter = (start) => {
        if (!endDate || endDate < start) {
            form.setValue('endDate', start, { shouldValidate: true });
        }
    };

    return (
        <FormPage
            form={form}
            title={title}
            subtitle={isOwn ? null : records.employee.fullName}
            submitLabel={t(isOwn ? 'leave.form.submit' : 'leave.record')}
            blocked={Boolean(problem)}
            summary={
                <>
                    {preview.days ? <LeaveTally days={preview.days} balances={preview.balances} /> : null}
                    <FailureNote failure={problem?.field ? null : problem} />
                </>
            }
        >
            <FormField as={ChoiceBox} {...field('leaveTypeId')} options={typeOptions} />
            <FormField as={DateBox} {...field('startDate')} startAt={today} onChange={keepEndAfter} />
            <FormField as={DateBox} {...field('endDate')} startAt={startDate ?? today} />
            <FormField as={SwitchBox} {...field('startHalf')} subtitle={t('leave.form.startHalfHint')} />
            <FormField as={SwitchBox} {...field('endHalf')} subtitle={t('leave.form.endHalfHint')} />
            {preview.skipped ? <SkippedDays skipped={preview.skipped} /> : null}
            <FormText
                form={form}
                name="reason"
                label={t('leave.reason')}
                hint={t(needsReason ? 'leave.form.reasonNeeded' : 'leave.form.reasonOptional')}
                multiline
            />
            {isOwn ? <ApproverNote /> : <Callout message={t('leave.form.approvedAtOnce')} />}
        </FormPage>
    );
};

const LeaveFormScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const myId = useAccount().employeeId;
    const employeeId = route.params?.employeeId ?? myId;
    const records = useLeaveRecords(employeeId);
    const noTypes = useNoTypesPlaceholder();
    const types = typesOf(records.data?.leaveTypes).filter(({ retired }) => !retired);
    const title = t(employeeId === myId ? 'leave.form.title' : 'leave.record');
    if (!records.data?.employee) {
        return <MissingPage title={title} query={records} />;
    }
    return types.length > 0 ? (
        <LeaveForm records={records.data} types={types} title={title} onDone={navigation.goBack} />
    ) : (
        <Page title={title}>
            <Placeholder {...noTypes} />
        </Page>
    );
};

export default LeaveFormScreen;
