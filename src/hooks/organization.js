// The organization's settings and departments, as HR changes them.
import { departmentInput } from '@staffroom/functions/domain/people/departments';
import { settingsInput, settingsOf } from '@staffroom/functions/domain/people/organization';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { act } from '../services/action.service';
import { callAction } from '../services/call.service';
import { newId } from '../utils/newId';
import { useAction } from './data';
import { useActionForm } from './form';

export const useTimezones = () =>
    useQuery({ queryKey: ['timezones'], queryFn: () => callAction('listTimezones'), staleTime: Infinity });

export const useSettingsForm = (organization, onDone) =>
    useActionForm({
        schema: settingsInput,
        defaults: settingsOf(organization),
        isLive: true,
        send: (input) => act('updateOrganization', input),
        success: t('people.organization.saved'),
        onDone,
    });

export const useDepartmentForm = (department, onDone) =>
    useActionForm({
        schema: departmentInput,
        defaults: department ?? { id: newId(), name: '', parentId: null, headEmployeeId: null },
        isLive: Boolean(department),
        send: (input) => act('saveDepartment', input),
        success: t('people.departments.saved'),
        onDone,
    });

export const useDeleteDepartment = () =>
    useAction((id) => act('deleteDepartment', { id }), { success: t('people.departments.deleted') });
