// Every route outside the tabs, as `{ name, path, access, screen }`. `screen` is a function, so that
// a screen's code is loaded when it first opens.
import admin from './admin';
import approvals from './approvals';
import attendance from './attendance';
import chat from './chat';
import directory from './directory';
import imports from './imports';
import leave from './leave';
import notifications from './notifications';
import payslips from './payslips';
import people from './people';
import security from './security';
import timesheets from './timesheets';
import updates from './updates';

const routes = [
    admin,
    approvals,
    attendance,
    chat,
    directory,
    imports,
    leave,
    notifications,
    payslips,
    people,
    security,
    timesheets,
    updates,
].flat();

export const routesFor = (role) => routes.filter(({ access }) => access.includes(role));
