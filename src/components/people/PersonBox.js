// Picks one or several active colleagues, but none whose id is in `except`. `noneLabel` offers nobody.
import { useMemo } from 'react';
import { useDirectory } from '../../hooks/directory';
import { ChoiceBox } from '../kit';

const PersonBox = ({ except = [], noneLabel, ...box }) => {
    const people = useDirectory().data?.people;
    const excepted = except.join(' ');
    const options = useMemo(() => {
        const leftOut = new Set(excepted.split(' '));
        const colleagues = (people ?? [])
            .filter(({ id }) => !leftOut.has(id))
            .map(({ id, fullName, title }) => ({ value: id, label: fullName, detail: title }));
        return noneLabel ? [{ value: null, label: noneLabel }, ...colleagues] : colleagues;
    }, [people, excepted, noneLabel]);
    return <ChoiceBox options={options} {...box} />;
};

export default PersonBox;
