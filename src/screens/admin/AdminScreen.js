// What needs HR's attention, and its way to everything that it runs.
import { useTranslation } from 'react-i18next';
import { ListRow, Page, Panel } from '../../components/kit';
import { useConcerns } from '../../hooks/monthEnd';
import Overview from './Overview';

const SECTIONS = {
    people: [
        { route: 'Employees', icon: 'account-multiple-outline' },
        { route: 'Import', params: { kind: 'employees' }, icon: 'file-import-outline' },
        { route: 'Departments', icon: 'sitemap-outline' },
    ],
    time: [
        { route: 'Sites', icon: 'map-marker-radius-outline' },
        { route: 'MissingClockOuts', icon: 'clock-alert-outline' },
        { route: 'LeaveTypes', icon: 'calendar-heart-outline' },
        { route: 'Holidays', icon: 'calendar-star-outline' },
    ],
    pay: [
        { route: 'MonthEnd', icon: 'calendar-lock-outline' },
        { route: 'Exports', icon: 'file-export-outline' },
        { route: 'Payroll', icon: 'wallet-outline' },
    ],
    news: [
        { route: 'Announcements', icon: 'bullhorn-outline' },
        { route: 'Banners', icon: 'image-multiple-outline' },
    ],
    organization: [
        { route: 'AuditLog', icon: 'history' },
        { route: 'OrganizationSettings', icon: 'cog-outline' },
    ],
};

const AdminScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const concerns = useConcerns();
    return (
        <Page title={t('admin.title')} refreshes={concerns}>
            <Overview concerns={concerns} />
            {Object.entries(SECTIONS).map(([section, entries]) => (
                <Panel key={section} title={t(`admin.sections.${section}`)}>
                    {entries.map(({ route, params, icon }) => (
                        <ListRow
                            key={route}
                            icon={icon}
                            title={t(`admin.entries.${route}`)}
                            onPress={() => navigation.navigate(route, params)}
                        />
                    ))}
                </Panel>
            ))}
        </Page>
    );
};

export default AdminScreen;
