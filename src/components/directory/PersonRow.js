// A colleague in a list, which opens their card.
import { memo } from 'react';
import { useOpenPerson } from '../../hooks/directory';
import { ListRow } from '../kit';
import PersonPortrait from '../people/PersonPortrait';

const PersonRow = ({ person, subtitle = person.title, style }) => {
    const openPerson = useOpenPerson();
    return (
        <ListRow
            leading={<PersonPortrait person={person} />}
            title={person.fullName}
            subtitle={subtitle}
            lines={1}
            style={style}
            onPress={() => openPerson(person.id)}
        />
    );
};

export default memo(PersonRow);
