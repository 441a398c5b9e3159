// The public holidays of one's own calendar.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import HolidayRow from '../../../components/holidays/HolidayRow';
import { Page, Panel, QueryState } from '../../../components/kit';
import YearStepper from '../../../components/leave/YearStepper';
import { useMyHolidays } from '../../../hooks/holidays';
import { useThisYear } from '../../../hooks/leave';
import { useIsHr } from '../../../hooks/session';

const MyHolidaysScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const [year, setYear] = useState(useThisYear());
    const query = useMyHolidays(year);
    const manage = { label: t('leave.calendars.title'), onPress: () => navigation.navigate('Holidays') };
    const empty = {
        icon: 'calendar-star-outline',
        title: t('leave.holidays.empty', { year }),
        message: t('leave.holidays.waitingForHr'),
        action: useIsHr() ? manage : null,
    };
    return (
        <Page
            title={t('leave.holidays.title')}
            refreshes={query}
            toolbar={<YearStepper year={year} onChange={setYear} />}
        >
            <QueryState query={query} empty={empty}>
                {(holidays) => (
                    <Panel note={t('leave.holidays.note')}>
                        {holidays.map((holiday) => (
                            <HolidayRow key={holiday.date} holiday={holiday} />
                        ))}
                    </Panel>
                )}
            </QueryState>
        </Page>
    );
};

export default MyHolidaysScreen;
