// Picks a time zone by its city, its region or its everyday name.
import { useMemo } from 'react';
import { useTimezones } from '../../hooks/organization';
import { joinFacts } from '../../utils/format';
import { ChoiceBox, FailureNote } from '../kit';

// Intl still lists these zones under their cities' former spellings.
const RESPELLED = {
    Asmera: 'Asmara',
    Calcutta: 'Kolkata',
    Faeroe: 'Faroe',
    Godthab: 'Nuuk',
    Katmandu: 'Kathmandu',
    Kiev: 'Kyiv',
    Rangoon: 'Yangon',
    Saigon: 'Ho Chi Minh City',
};

const optionOf = ([zone, commonName]) => {
    const places = zone.replace(/_/g, ' ').split('/');
    const city = places.pop();
    return { value: zone, label: RESPELLED[city] ?? city, detail: joinFacts(...places, commonName) };
};

const TimezoneBox = (box) => {
    const { data, error, refetch } = useTimezones();
    const options = useMemo(
        () =>
            // The phone may know its own zone under a name that the list does not use.
            Object.entries({ ...(box.value && { [box.value]: null }), ...data })
                .map(optionOf)
                .sort((a, b) => (a.label < b.label ? -1 : 1)),
        [data, box.value],
    );
    return (
        <>
            <ChoiceBox options={options} {...box} />
            <FailureNote failure={error} onRetry={refetch} />
        </>
    );
};

export default TimezoneBox;
