// All of the organization's employees, whatever their status, as HR finds and changes them.
import { employeeFields, employeeInput, leaverInput } from '@staffroom/functions/domain/people/employee';
import { matchesSearch, searchKeyOf } from '@staffroom/functions/domain/people/employeeSearch';
import { employeesByName } from '@staffroom/functions/domain/sources/people';
import { keepPreviousData } from '@tanstack/react-query';
import { t } from 'i18next';
import { act } from '../services/action.service';
import { isSame } from '../utils/isSame';
import { newId } from '../utils/newId';
import { useAction, useMorePages, useOutdatedBy, usePages } from './data';
import { useActionForm } from './form';
import { useCatalog, useToday } from './session';

const SCREENFUL = 12;
const OUTDATES = [['pages'], ['answer']];

/** A paged query of the employees who match `search` and have one of the `statuses`, if any are given. */
export const useEmployeeSearch = ({ search, statuses }) => {
    const params = { statuses, searchKey: searchKeyOf(search) };
    const query = usePages(employeesByName, params, { placeholderData: keepPreviousData });
    const matches = query.data?.filter(
        (employee) => matchesSearch(employee, search) && (statuses?.includes(employee.status) ?? true),
    );
    // The server matched only one word, so a page can hold too few matches to scroll for the next.
    const needsMore = query.hasNextPage && matches.length < SCREENFUL;
    useMorePages(query, needsMore);
    const isStillLooking = matches?.length === 0 && (needsMore || query.isPlaceholderData);
    return { ...query, data: isStillLooking ? undefined : matches };
};

/** How many have each status. The counts are live, so the paged list beside them is kept in step. */
export const useStatusCounts = () => {
    const counts = useCatalog('headcount').data?.byStatus;
    useOutdatedBy(counts, ['pages']);
    return counts;
};

const formValuesOf = (employee) =>
    Object.fromEntries(
        ['id', ...Object.keys(employeeFields)].map((field) => [field, employee[field] ?? null]),
    );

const differences = (values, original) =>
    Object.fromEntries(Object.entries(values).filter(([field, value]) => !isSame(value, original[field])));

/** Adds someone when there is no `employee`. `onDone` gets their id. */
export const useEmployeeForm = (employee, onDone) => {
    const form = useActionForm({
        schema: employeeInput,
        defaults: formValuesOf(employee ?? { id: newId(), role: 'employee' }),
        send: (values) =>
            employee
                ? act('updateEmployee', {
                      ...differences(values, form.formState.defaultValues),
                      id: values.id,
                  })
                : act('addEmployee', values),
        success: t(employee ? 'people.form.saved' : 'people.form.added'),
        outdates: OUTDATES,
        onDone: () => onDone(form.getValues('id')),
    });
    return form;
};

export const useLeaverForm = (employee, onDone) =>
    useActionForm({
        schema: leaverInput,
        defaults: { id: employee.id, leftOn: useToday(), successorId: null, keepsPayslips: true },
        send: (input) => act('markLeaver', input),
        success: t('people.leaver.done', { name: employee.fullName }),
        outdates: OUTDATES,
        onDone,
    });

/** `action` is `resendInvitation`, `disableEmployee` or `enableEmployee`. */
export const useAccessChange = (action, success) =>
    useAction((id) => act(action, { id }), { success, outdates: OUTDATES });
