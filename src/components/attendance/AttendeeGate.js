// Draws a screen about one person's attendance once it is known that they exist and may be seen.
import { isDay } from '@staffroom/functions/domain/days';
import { useTranslation } from 'react-i18next';
import { useAccount, useEmployee } from '../../hooks/session';
import { MissingPage, hasData } from '../kit';

/** `children` is a function of the employee, by default the signed-in one. A `day` from a link is checked too. */
const AttendeeGate = ({ employeeId, day, children }) => {
    const { t } = useTranslation();
    const myId = useAccount().employeeId;
    const employee = useEmployee(employeeId || myId);
    if (hasData(employee) && employee.data && (day === undefined || isDay(day))) {
        return children(employee.data);
    }
    return <MissingPage title={t('common.tabs.Attendance')} query={employee} />;
};

export default AttendeeGate;
