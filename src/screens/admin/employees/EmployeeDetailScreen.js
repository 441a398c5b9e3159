// One employee as HR sees them: their standing, details, records and access.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Page, Panel } from '../../../components/kit';
import PersonPortrait from '../../../components/people/PersonPortrait';
import StandingLabel from '../../../components/people/StandingLabel';
import AccessPanel from './AccessPanel';
import DetailsPanel from './DetailsPanel';
import StandingNote from './StandingNote';
import WithEmployee from './WithEmployee';

const RECORDS = { EmployeeAttendance: 'clock-outline', EmployeeLeave: 'calendar-heart-outline' };

const EmployeeDetail = ({ title, employee }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const open = (route) => navigation.navigate(route, { id: employee.id });
    return (
        <Page title={title} footer={<Button label={t('common.edit')} onPress={() => open('EmployeeForm')} />}>
            <Panel>
                <ListRow
                    lines={3}
                    leading={<PersonPortrait person={employee} size={56} />}
                    title={employee.fullName}
                    subtitle={employee.title}
                    below={<StandingLabel employee={employee} />}
                />
            </Panel>
            <StandingNote employee={employee} />
            <DetailsPanel employee={employee} />
            <Panel title={t('people.detail.records')}>
                {Object.entries(RECORDS).map(([route, icon]) => (
                    <ListRow
                        key={route}
                        icon={icon}
                        title={t(`people.detail.${route}`)}
                        onPress={() => open(route)}
                    />
                ))}
            </Panel>
            <AccessPanel employee={employee} onLeave={() => open('Leaver')} />
        </Page>
    );
};

const EmployeeDetailScreen = () => {
    const { t } = useTranslation();
    return <WithEmployee title={t('people.detail.title')} page={EmployeeDetail} />;
};

export default EmployeeDetailScreen;
