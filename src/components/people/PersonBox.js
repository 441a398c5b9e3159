// Picks one or several active colleagues, but none whose id is in `except`. `noneLabel` offers nobody.
import { useMemo } from 'react';
import { useDirectory } from '../../hooks/directory';
import { ChoiceBox } from '../kit';
import PersonPortrait from './PersonPortrait';

const optionOf = (person) => ({
    value: person.id,
    label: person.fullName,
    detail: person.title,
    leading: <PersonPortrait person={person} size={36} />,
});

const PersonBox = ({ except = [], noneLabel, ...box }) => {
    const people = useDirectory().data?.people;
    const excepted = except.join(' ');
    const options = useMemo(() => {
        const leftOut = new Set(excepted.split(' '));
        const colleagues = (people ?? []).filter(({ id }) => !leftOut.has(id)).map(optionOf);
        return noneLabel ? [{ value: null, label: noneLabel }, ...colleagues] : colleagues;
    }, [people, excepted, noneLabel]);
    return <ChoiceBox options={options} {...box} />;
};

export default PersonBox;
