// A person's portrait, from anything that has their `fullName` and `photoUrl`.
import { usePhoto } from '../../hooks/photo';
import { Portrait } from '../kit';

const GLIMPSE = 250;

const PersonPortrait = ({ person, size }) => (
    <Portrait name={person?.fullName} uri={usePhoto(person?.photoUrl, { wait: GLIMPSE })} size={size} />
);

export default PersonPortrait;
