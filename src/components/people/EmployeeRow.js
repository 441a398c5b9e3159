// An employee in one of HR's lists. Being active is the norm, so only any other standing is shown.
import { ListRow } from '../kit';
import PersonPortrait from './PersonPortrait';
import StandingLabel from './StandingLabel';

const EmployeeRow = ({ employee, ...row }) => (
    <ListRow
        lines={1}
        leading={<PersonPortrait person={employee} />}
        title={employee.fullName}
        subtitle={employee.title ?? employee.email}
        below={employee.status === 'active' ? null : <StandingLabel employee={employee} />}
        {...row}
    />
);

export default EmployeeRow;
