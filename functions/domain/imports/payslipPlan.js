// Whose payslips a file's rows are, and what each would change.
import { hasSameFigures, isLive } from '../payslips/payslip.js';
import { finderBy, repeatsAmong } from './identity.js';

/** Gives the `rows` with their `employee`. A row with an e-mail and a number must name one person by both. */
export const withEmployees = (fileRows, employees) => {
    const [withEmail, withNumber] = ['email', 'employeeNumber'].map((field) => finderBy(employees, field));
    const problems = [];
    const rows = fileRows.flatMap(({ email, employeeNumber, ...payslip }) => {
        const { row } = payslip;
        const [employee, namesake] = email ? withEmail(email) : withNumber(employeeNumber);
        const [numberHolder = employee] = withNumber(employeeNumber);
        if (!employee || namesake) {
            const params = { value: email ?? employeeNumber };
            problems.push({
                row,
                field: email ? 'email' : 'employeeNumber',
                code: 'imports.unknownPerson',
                params,
            });
            return [];
        }
        if (numberHolder !== employee) {
            const params = { name: numberHolder.fullName, email: numberHolder.email };
            problems.push({ row, field: 'employeeNumber', code: 'imports.numberTaken', params });
        }
        return { ...payslip, employee: { id: employee.id, fullName: employee.fullName } };
    });
    const repeats = repeatsAmong(rows, 'email', ({ employee, period }) => employee.id + period);
    return { rows, problems: [...problems, ...repeats] };
};

/**
 * `draft` and `issued` are what HR may read of the row's person and period. Published figures play no part, or
 * a preview would confirm a guess at them: such a row is a correction if it has a `reason`, and else is skipped.
 */
export const effectOf = (row, { draft, issued }) => {
    const isPublished = isLive(issued);
    const isSkipped = isPublished && !row.reason;
    if (isSkipped || (draft && hasSameFigures(draft, row))) {
        return { outcome: 'unchanged', isPublished, isSkipped };
    }
    return { outcome: draft || isPublished ? 'changed' : 'new', isPublished, corrects: isPublished };
};
