// Getting into an organization: password links, invitations, and founding one.
import { addressInput } from '@staffroom/functions/domain/people/employee';
import { newOrganizationInput } from '@staffroom/functions/domain/people/organization';
import { useQuery } from '@tanstack/react-query';
import { device } from '../context/handedIn';
import {
    acceptInvitation,
    createOrganization,
    listInvitations,
    requestPasswordLink,
    signUp,
} from '../services/joining.service';
import { continueSignIn } from '../services/signIn.service';
import { newId } from '../utils/newId';
import { useAction } from './data';
import { useActionForm } from './form';
import { useFollowSignIn } from './signIn';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** Only a `founder` gets a link without having an account yet. */
export const usePasswordLinkForm = ({ purpose, email = '', onDone }) =>
    useActionForm({
        schema: addressInput,
        defaults: { email },
        send: purpose === 'founder' ? signUp : requestPasswordLink,
        onDone,
    });

// The next person to enter a password on this phone must not see these.
export const useInvitations = () =>
    useQuery({ queryKey: ['invitations'], queryFn: listInvitations, gcTime: 0 });

export const useAcceptInvitation = () => {
    const follow = useFollowSignIn();
    return useAction(({ orgId, employeeId }) => acceptInvitation({ orgId, employeeId }).then(follow));
};

export const useContinueAsLeaver = () => {
    const follow = useFollowSignIn();
    return useAction(() => continueSignIn({ asLeaver: true }).then(follow));
};

export const useNewOrganizationForm = () =>
    useActionForm({
        schema: newOrganizationInput,
        defaults: {
            id: newId(),
            name: '',
            fullName: '',
            timezone: device.identity.describe().timezone,
            workWeek: MONDAY_TO_FRIDAY,
        },
        send: createOrganization,
        onDone: useFollowSignIn(),
    });
