// What needs HR's attention, and closing a month.
import { useIsFocused } from '@react-navigation/native';
import { obstacleToClosing, reopeningInput } from '@staffroom/functions/domain/monthEnd/closing';
import { t } from 'i18next';
import { act } from '../services/action.service';
import { combined } from './combined';
import { useAction, useAnswer, useAnswerPages, useMorePages } from './data';
import { useActionForm } from './form';
import { useOrganization, useToday } from './session';

const SCREENFUL = 20;

// Each line is fixed on another screen, so the answer is fetched again on coming back.
const useWhileInFront = () => ({ enabled: useIsFocused() });

export const useConcerns = () => useAnswer('listConcerns', {}, { mirror: true, ...useWhileInFront() });

/** A page of timesheets may hold no disagreement, so it reads on until there is something to show. */
const useDisagreements = (month) => {
    const query = useAnswerPages('compareTimesheets', { month }, useWhileInFront());
    const isSearching = query.hasNextPage && query.data.length < SCREENFUL;
    useMorePages(query, isSearching);
    return isSearching ? { ...query, data: undefined } : query;
};

/** Gives `{ missingClockOuts, approvals, disagreements, isClosed, obstacle }`. */
export const useMonthReview = (month) => {
    const today = useToday();
    const queries = {
        review: useAnswer('reviewMonth', { month }, useWhileInFront()),
        disagreements: useDisagreements(month),
        organization: useOrganization(),
    };
    return {
        ...queries.disagreements,
        ...combined(queries, ({ review, disagreements, organization }) => ({
            ...review,
            disagreements,
            isClosed: organization.closedMonths.includes(month),
            obstacle: obstacleToClosing(month, { ...review, today }),
        })),
    };
};

export const useCloseMonth = (month) =>
    useAction(() => act('closeMonth', { month }), { success: t('monthEnd.close.done', { month }) });

export const useReopeningForm = (month, onDone) =>
    useActionForm({
        schema: reopeningInput,
        defaults: { month, reason: '' },
        send: (input) => act('reopenMonth', input),
        success: t('monthEnd.reopen.done', { month }),
        onDone,
    });
