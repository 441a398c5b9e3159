// The server cache.
import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
    defaultOptions: {
        queries: { retry: (failures, error) => failures < 1 && error.status === 'unavailable' },
        // A paused mutation would be replayed on reconnecting, long after the person meant it.
        mutations: { networkMode: 'always', gcTime: 0 },
    },
});
