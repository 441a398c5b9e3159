// The exports that go through everyone. A table is:
//   needs      the records to read beside each `employee`
//   linesOf    gives what each of a person's rows is made from
//   columnsOf  gives its `[header, cellOf]` pairs
// Both get the export's scope: its month or year, the time, the organization and its catalogs.
export { attendance } from './attendance.js';
export { balances } from './balances.js';
export { employees } from './employees.js';
export { payroll } from './payroll.js';
