// The organization's active people.
import { useNavigation } from '@react-navigation/native';
import { searchOver, versionOf } from '@staffroom/functions/domain/people/directory';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { openDirectory, updateDirectory } from '../services/directory.service';
import { useAccount, useCatalog } from './session';

const serverVersionOf = (headcount) => headcount.directoryVersion;

/** A query whose data is `{ people, byId }`, with `people` in order of name. */
export const useDirectory = ({ enabled = true } = {}) => {
    const { orgId } = useAccount();
    const serverVersion = useCatalog('headcount', { select: serverVersionOf, enabled }).data;
    const query = useQuery({
        queryKey: ['directory'],
        queryFn: ({ client, queryKey }) => {
            const held = client.getQueryData(queryKey);
            return held ? updateDirectory(orgId, held) : openDirectory(orgId);
        },
        enabled,
        networkMode: 'offlineFirst',
        staleTime: Infinity,
        gcTime: Infinity,
        structuralSharing: false,
    });
    const { data, refetch } = query;
    useEffect(() => {
        if (enabled && data && serverVersion > versionOf(data)) {
            refetch({ cancelRefetch: false });
        }
    }, [enabled, data, serverVersion, refetch]);
    return query;
};

/** Gives the `directory` query, the `departments` catalog and the `people` who match. */
export const useDirectorySearch = (wanted) => {
    const directory = useDirectory();
    const departments = useCatalog('departments').data;
    const search = useMemo(
        () => searchOver(directory.data?.people ?? [], departments),
        [directory.data, departments],
    );
    return { directory, departments, people: useMemo(() => search(wanted), [search, wanted]) };
};

/** Gives a function that opens a person's card. A second tap, made while the card slides in, does nothing. */
export const useOpenPerson = () => {
    const navigation = useNavigation();
    return (id) => navigation.isFocused() && navigation.push('Person', { id });
};
