// A long list that a read-only server action answers a page at a time, as `{ items, next }`.
import { useInfiniteQuery } from '@tanstack/react-query';
import { act } from '../services/action.service';

const allItems = ({ pages }) => pages.flatMap(({ items }) => items);

export const useAnswerPages = (action, input = {}, options) =>
    useInfiniteQuery({
        queryKey: ['answer', action, input],
        queryFn: ({ pageParam }) => act(action, { ...input, after: pageParam }),
        initialPageParam: null,
        getNextPageParam: ({ next }) => next,
        select: allItems,
        ...options,
    });
