import { Text } from '../../../components/kit';

const WelcomeBanner = ({ employee }) => <Text variant="display">{employee.fullName}</Text>;

export default WelcomeBanner;
