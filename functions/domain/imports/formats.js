// The kinds of file that can be imported. rows.js says what a format holds.
import { employeeFormat } from './employeeFormat.js';
import { payslipFormat } from './payslipFormat.js';

export const FORMATS = { employees: employeeFormat, payslips: payslipFormat };
