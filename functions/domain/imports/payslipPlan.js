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
    // A preview says which rows equal a published payslip, so repeats would let one file try thousands of figures.
    const repeated = new Set(repeats.map(({ row }) => row));
    return { rows: rows.filter(({ row }) => !repeated.has(row)), problems: [...problems, ...repeats] };
};

/** `payslip` and `draft` are what is stored for the row's person and period. */
export const effectOf = (row, { draft, payslip }) => {
    const current = draft ?? (isLive(payslip) ? payslip : null);
    const isPublished = isLive(payslip) && hasSameFigures(payslip, row);
    const outcome = (!current && 'new') || (hasSameFigures(current, row) ? 'unchanged' : 'changed');
    return { outcome, isPublished, corrects: outcome === 'changed' && isLive(payslip) && !isPublished };
};
