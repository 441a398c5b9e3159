// A person's portrait, from anything that has their `fullName` and `photoUrl`.
import { Portrait } from '../kit';

const PersonPortrait = ({ person, size }) => <Portrait name={person?.fullName} size={size} />;

export default PersonPortrait;
