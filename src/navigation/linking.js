// Every route has a path, so that a link or an alert can open it, with a way back underneath.
import { LEAVER, STAFF } from '@staffroom/functions/domain/roles';
import { routesFor } from './routes';
import { tabs } from './tabs';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

const configFor = (role) => {
    const screens = pathsOf(routesFor(role));
    if (STAFF.includes(role)) {
        return { initialRouteName: 'Tabs', screens: { ...screens, Tabs: { screens: pathsOf(tabs) } } };
    }
    return { initialRouteName: role === LEAVER ? 'Payslips' : 'SignIn', screens };
};

export const linkingFor = (role) => ({ prefixes: ['staffroom://'], config: configFor(role) });
