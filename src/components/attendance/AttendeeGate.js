// Draws a screen about one person's attendance once it is known that they exist and may be seen.
import { isDay } from '@staffroom/functions/domain/days';
import { useTranslation } from 'react-i18next';
import { useAttendee } from '../../hooks/attendance';
import { MissingPage } from '../kit';
import { hasData } from '../kit/QueryState';

/** `children` is a function of the employee. A `day` that came in a link is checked too. */
const AttendeeGate = ({ employeeId, day, children }) => {
    const { t } = useTranslation();
    const employee = useAttendee(employeeId);
    if (hasData(employee) && employee.data && (day === undefined || isDay(day))) {
        return children(employee.data);
    }
    return <MissingPage title={t('common.tabs.Attendance')} query={employee} />;
};

export default AttendeeGate;
