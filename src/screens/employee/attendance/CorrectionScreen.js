// Gives a shift its right times, or adds one that was never clocked.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ApproverNote from '../../../components/approvals/ApproverNote';
import AttendeeGate from '../../../components/attendance/AttendeeGate';
import ClockOutFields from '../../../components/attendance/ClockOutFields';
import { Callout, DateBox, FormField, FormPage, FormText, Page, QueryState } from '../../../components/kit';
import { useAttendanceDay } from '../../../hooks/attendance';
import { useCorrectionForm } from '../../../hooks/corrections';
import { useAccount } from '../../../hooks/session';
import { formatDay, joinFacts } from '../../../utils/format';

const USUAL_START = '09:00';

const CorrectionForm = ({ employee, day, shift }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isOwn = useAccount().employeeId === employee.id;
    const form = useCorrectionForm({
        day,
        shift,
        employeeId: isOwn ? null : employee.id,
        onDone: navigation.goBack,
    });
    const isOpen = Boolean(shift) && !shift.out;
    return (
        <FormPage
            form={form}
            title={t(shift ? 'attendance.correction.title' : 'attendance.correction.add')}
            subtitle={joinFacts(!isOwn && employee.fullName, formatDay(day, 'withWeekday'))}
            submitLabel={t(isOwn ? 'attendance.correction.send' : 'common.save')}
        >
            <FormField
                as={DateBox}
                mode="time"
                form={form}
                name="inTime"
                label={t('attendance.correction.inTime')}
                startAt={USUAL_START}
            />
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
    return query.data ? (
        <CorrectionForm
            employee={employee}
            day={day}
            shift={query.data.shifts.find(({ id }) => id === shiftId)}
        />
    ) : (
        <Page title={t('attendance.correction.title')}>
            <QueryState query={query} />
        </Page>
    );
};

const CorrectionScreen = ({ route: { params } }) => (
    <AttendeeGate employeeId={params.employeeId} day={params.day}>
        {(employee) => <ShiftLoader employee={employee} day={params.day} shiftId={params.shiftId} />}
    </AttendeeGate>
);

export default CorrectionScreen;
