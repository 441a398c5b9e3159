// The columns that several exports share. A table's columns are `[header, cellOf]` pairs.
import { itemOf } from '../catalog.js';
import { HOUR } from '../days.js';
import { standingOf } from '../people/employee.js';

const STANDINGS = { active: 'Active', invited: 'Invited', disabled: 'Disabled', left: 'Left' };

const LIKE_A_NUMBER = /^[+(]*\d[\d\s()./:,e+-]*$/i;
const SHOWN_AS_TYPED = /^[1-9]\d{0,10}$/;

/** Excel would make 7 of 007, a date of 3-12 and 4.4E+11 of a phone number. Behind an unseen tab they stay text. */
export const verbatim = (code) =>
    LIKE_A_NUMBER.test(code) && !SHOWN_AS_TYPED.test(code) ? `\t${code}` : code;

export const inHours = (milliseconds) => Math.round(milliseconds / (HOUR / 100)) / 100;

export const identityColumns = ({ departments }) => [
    ['Employee number', ({ employee }) => verbatim(employee.employeeNumber)],
    ['Full name', ({ employee }) => employee.fullName],
    ['Work email', ({ employee }) => employee.email],
    ['Department', ({ employee }) => itemOf(departments, employee.departmentId)?.name],
];

export const employmentColumns = [
    ['Status', ({ employee }) => STANDINGS[standingOf(employee)]],
    ['Start date', ({ employee }) => employee.startDate],
    ['Last day', ({ employee }) => employee.leftOn],
];

/** Someone with no start date counts as always having been there, and a withdrawn invitation as never. */
export const wasEmployed = (employee, from, to = from) => {
    const isWithdrawn = standingOf(employee) === 'disabled' && !employee.authUserId;
    return !isWithdrawn && (employee.startDate ?? to) <= to && (employee.leftOn ?? from) >= from;
};
