// One calendar's holidays, a year at a time.
import { itemOf } from '@staffroom/functions/domain/catalog';
import { yearOf } from '@staffroom/functions/domain/days';
import { holidaysIn } from '@staffroom/functions/domain/leave/holidays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CalendarActions from '../../../components/holidays/CalendarActions';
import HolidayRow from '../../../components/holidays/HolidayRow';
import HolidaySheet from '../../../components/holidays/HolidaySheet';
import { Button, ListPage, MissingPage } from '../../../components/kit';
import YearStepper from '../../../components/leave/YearStepper';
import { useCatalog, useToday } from '../../../hooks/session';

const HolidayCalendarScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { id } = route.params;
    const today = useToday();
    const [year, setYear] = useState(yearOf(today));
    const [editing, setEditing] = useState(null);
    const holidays = useCatalog('holidays');
    const calendar = itemOf(holidays.data, id);
    if (!calendar) {
        return <MissingPage title={t('leave.holidays.title')} query={holidays} />;
    }
    const isDefault = holidays.data.defaultId === id;
    return (
        <>
            <ListPage
                title={calendar.name}
                subtitle={isDefault ? t('leave.calendars.isDefault') : null}
                actions={
                    <CalendarActions
                        calendar={calendar}
                        isDefault={isDefault}
                        onDeleted={navigation.goBack}
                    />
                }
                toolbar={<YearStepper year={year} onChange={setYear} />}
                query={holidays}
                items={holidaysIn(calendar.days, year).map((holiday) => ({ id: holiday.date, holiday }))}
                renderRow={({ holiday }) => (
                    <HolidayRow holiday={holiday} onPress={() => setEditing({ holiday })} />
                )}
                empty={{
                    icon: 'calendar-star-outline',
                    title: t('leave.holidays.empty', { year }),
                    message: t('leave.holidays.emptyHint'),
                }}
                footer={
                    <>
                        <Button
                            label={t('leave.load.title')}
                            onPress={() => navigation.navigate('LoadHolidays', { id, year: String(year) })}
                        />
                        <Button
                            variant="secondary"
                            label={t('leave.holidays.add')}
                            onPress={() => setEditing({ holiday: null })}
                        />
                    </>
                }
            />
            {editing ? (
                <HolidaySheet
                    calendar={calendar}
                    holiday={editing.holiday}
                    startAt={year === yearOf(today) ? today : `${year}-01-01`}
                    onClose={() => setEditing(null)}
                />
            ) : null}
        </>
    );
};

export default HolidayCalendarScreen;
