// Gives a shift its right times, removes it, or adds one that was never clocked.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ApproverNote from '../../../components/approvals/ApproverNote';
import AttendeeGate from '../../../components/attendance/AttendeeGate';
import ClockOutFields from '../../../components/attendance/ClockOutFields';
import RemovalSheet from '../../../components/attendance/RemovalSheet';
import ShiftTimeField from '../../../components/attendance/ShiftTimeField';
import { Callout, FormPage, FormText, IconButton, MissingPage } from '../../../components/kit';
import { useAsOpened } from '../../../hooks/asOpened';
import { useAttendanceDay } from '../../../hooks/attendance';
import { useCorrectionForm } from '../../../hooks/corrections';
import { useAccount } from '../../../hooks/session';
import { formatDay, joinFacts } from '../../../utils/format';

const RemoveButton = ({ form, onDone, ...removal }) => {
    const { t } = useTranslation();
    const [isAsking, setIsAsking] = useState(false);
    const ask = () => {
        // Leaving must not ask about unsaved times of a shift that is gone.
        form.reset();
        setIsAsking(true);
    };
    const leave = () => {
        setIsAsking(false);
        onDone();
    };
    return (
        <>
            <IconButton icon="trash-can-outline" label={t('attendance.removal.name')} onPress={ask} />
            {isAsking ? (
                <RemovalSheet {...removal} onDone={leave} onClose={() => setIsAsking(false)} />
            ) : null}
        </>
    );
};

const CorrectionForm = ({ employee, day, shift }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOwn = useAccount().employeeId === employee.id;
    const correction = { day, shift, employeeId: isOwn ? null : employee.id, onDone: navigation.goBack };
    const form = useCorrectionForm(correction);
    const isOpen = Boolean(shift) && !shift.out;
    return (
        <FormPage
            form={form}
            title={t(shift ? 'attendance.correction.title' : 'attendance.correction.add')}
            subtitle={joinFacts(!isOwn && employee.fullName, formatDay(day, 'withWeekday'))}
            submitLabel={t(isOwn ? 'attendance.correction.send' : 'common.save')}
            actions={shift ? <RemoveButton form={form} {...correction} /> : null}
        >
            <ShiftTimeField form={form} type="in" />
            <ClockOutFields
                form={form}
                day={day}
                clearable={isOpen}
                hint={isOpen ? t('attendance.correction.stillOpen') : null}
            />
            <FormText multiline form={form} name="reason" label={t('attendance.correction.reason')} />
            {isOwn ? (
                <ApproverNote />
            ) : (
                <Callout message={t('attendance.correction.direct', { name: employee.fullName })} />
            )}
        </FormPage>
    );
};

const ShiftLoader = ({ employee, day, shiftId }) => {
    const { t } = useTranslation();
    const query = useAttendanceDay({ employeeId: employee.id, day });
    const shift = useAsOpened(query.data?.shifts.find(({ id }) => id === shiftId));
    return shift || !shiftId ? (
        <CorrectionForm employee={employee} day={day} shift={shift} />
    ) : (
        <MissingPage title={t('attendance.correction.title')} query={query} />
    );
};

const CorrectionScreen = ({ route: { params } }) => (
    <AttendeeGate employeeId={params.employeeId} day={params.day}>
        {(employee) => <ShiftLoader employee={employee} day={params.day} shiftId={params.shiftId} />}
    </AttendeeGate>
);

export default CorrectionScreen;
