// What needs HR's attention, each line leading to its fix.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, Panel, QueryState } from '../../components/kit';

const FIXES = {
    noEmployees: { icon: 'account-multiple-plus-outline', to: () => ['Import', { kind: 'employees' }] },
    noSites: { icon: 'map-marker-plus-outline', to: () => ['SiteForm'] },
    noLeaveTypes: { icon: 'calendar-heart-outline', to: () => ['LeaveTypes'] },
    noHolidays: { icon: 'calendar-star-outline', to: () => ['Holidays'] },
    monthOpen: { icon: 'calendar-lock-outline', to: () => ['MonthEnd'] },
    invited: { icon: 'email-outline', to: () => ['Employees', { status: 'invited' }] },
    noApprover: { icon: 'account-alert-outline', to: ({ id }) => ['EmployeeForm', { id }] },
    singleAdmin: { icon: 'account-key-outline', to: () => ['Employees', { status: 'active' }] },
    noOwnFactor: { icon: 'shield-alert-outline', to: () => ['Security'] },
    noFactor: { icon: 'shield-alert-outline', to: ({ id }) => ['Person', { id }] },
    missingHolidays: {
        icon: 'calendar-star-outline',
        to: ({ id, year }) => ['LoadHolidays', { id, year: String(year) }],
    },
};

const ConcernRow = ({ concern }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { icon, to } = FIXES[concern.kind];
    return (
        <ListRow
            leading={<Icon name={icon} size={22} tone="warning" />}
            title={t(`admin.concerns.${concern.kind}.title`, concern)}
            subtitle={t(`admin.concerns.${concern.kind}.hint`, concern)}
            lines={3}
            onPress={() => navigation.navigate(...to(concern))}
        />
    );
};

const Overview = ({ concerns }) => {
    const { t } = useTranslation();
    return (
        <Panel title={t('admin.attention')}>
            {concerns.data?.length > 0 ? (
                concerns.data.map((concern) => (
                    <ConcernRow key={`${concern.kind} ${concern.id}`} concern={concern} />
                ))
            ) : (
                <QueryState compact query={concerns}>
                    {() => <ListRow icon="check-circle-outline" tone="success" title={t('admin.allWell')} />}
                </QueryState>
            )}
        </Panel>
    );
};

export default Overview;
