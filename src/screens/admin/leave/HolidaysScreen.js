// The organization's holiday calendars.
import { itemsOf } from '@staffroom/functions/domain/catalog';
import { holidaysIn } from '@staffroom/functions/domain/leave/holidays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CalendarSheet from '../../../components/holidays/CalendarSheet';
import { Button, ListRow, Page, Panel, Placeholder, QueryState, StatusLabel } from '../../../components/kit';
import { useThisYear } from '../../../hooks/leave';
import { useCatalog } from '../../../hooks/session';

const HolidaysScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const [isAdding, setIsAdding] = useState(false);
    const year = useThisYear();
    const holidays = useCatalog('holidays');
    const calendars = itemsOf(holidays.data);
    const open = (id) => navigation.navigate('HolidayCalendar', { id });
    return (
        <Page
            title={t('leave.calendars.title')}
            refreshes={holidays}
            footer={<Button icon="plus" label={t('leave.calendars.add')} onPress={() => setIsAdding(true)} />}
        >
            <QueryState query={holidays}>
                {() =>
                    calendars.length === 0 ? (
                        <Placeholder
                            icon="calendar-star-outline"
                            title={t('leave.calendars.empty')}
                            message={t('leave.calendars.emptyHint')}
                        />
                    ) : (
                        <Panel note={t('leave.calendars.note')}>
                            {calendars.map(({ id, name, days }) => (
                                <ListRow
                                    key={id}
                                    title={name}
                                    subtitle={t('leave.calendars.count', {
                                        count: holidaysIn(days, year).length,
                                        year,
                                    })}
                                    trailing={
                                        id === holidays.data.defaultId ? (
                                            <StatusLabel tone="accent" label={t('leave.calendars.default')} />
                                        ) : null
                                    }
                                    onPress={() => open(id)}
                                />
                            ))}
                        </Panel>
                    )
                }
            </QueryState>
            {isAdding ? (
                <CalendarSheet
                    offersDefault={calendars.length > 0}
                    onSaved={open}
                    onClose={() => setIsAdding(false)}
                />
            ) : null}
        </Page>
    );
};

export default HolidaysScreen;
