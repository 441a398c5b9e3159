// The signed-in person, their organization and its clock.
import { itemsOf } from '@staffroom/functions/domain/catalog';
import { dayAt } from '@staffroom/functions/domain/days';
import { HR_ADMIN } from '@staffroom/functions/domain/roles';
import { catalog, employee, organization } from '@staffroom/functions/domain/sources/organization';
import { session } from '@staffroom/functions/domain/sources/sessions';
import { useEffect } from 'react';
import { useSessionStore } from '../context/sessionStore';
import { acceptRevocation, adoptRole, signOut } from '../services/session.service';
import { useAction, useLive } from './data';
import { useClock } from './time';

export const useAccount = () => useSessionStore((state) => state.account);

export const useIsHr = () => useAccount().role === HR_ADMIN;

export const useMe = (options) => useLive(employee, {}, options);

/** Its data is null if there is no such employee. Without an id, it reads nothing. */
export const useEmployee = (employeeId) =>
    useLive(employee, { employeeId }, { enabled: Boolean(employeeId) });

export const useOrganization = (options) => useLive(organization, {}, options);

export const useCatalog = (name, options) => useLive(catalog, { name }, options);

/** A catalog's items, in order of name. */
export const useCatalogItems = (name, options) => useCatalog(name, { select: itemsOf, ...options });

export const useUtcOffset = () => useSessionStore((state) => state.utcOffset);

/** The organization's day, wherever the phone is and whatever its clock says. */
export const useToday = () => {
    const utcOffset = useUtcOffset();
    return useClock((now) => dayAt(now, utcOffset));
};

export const useSignOut = () => useAction(signOut);

/** Other listeners stay silent about a revocation until their data changes, so this one watches for it. */
export const useSessionWatch = () => {
    const { data } = useLive(session);
    useEffect(() => {
        if (data?.status === 'live') {
            adoptRole(data.role);
        } else if (data !== undefined) {
            acceptRevocation();
        }
    }, [data]);
};
