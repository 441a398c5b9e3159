// A colleague in a list, which opens their card.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ListRow } from '../kit';
import PersonPortrait from '../people/PersonPortrait';

const PersonRow = ({ person, subtitle = person.title, style }) => {
    const navigation = useNavigation();
    return (
        <ListRow
            leading={<PersonPortrait person={person} />}
            title={person.fullName}
            subtitle={subtitle}
            lines={1}
            style={style}
            onPress={() => navigation.push('Person', { id: person.id })}
        />
    );
};

export default memo(PersonRow);
