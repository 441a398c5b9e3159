// The organization's holiday calendars.
import { itemsOf } from '@staffroom/functions/domain/catalog';
import { holidaysIn } from '@staffroom/functions/domain/leave/holidays';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import CalendarSheet from '../../../components/holidays/CalendarSheet';
import { Button, ListRow, Page, Panel, Placeholder, QueryState, StatusLabel } from '../../../components/kit';
import { useThisYear } from '../../../hooks/leave';
import { useCatalog } from '../../../hooks/session';

const HolidaysScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const [isAdding, setIsAdding] = useState(false);
    const [wantedId, setWantedId] = useState(null);
    const year = useThisYear();
    const holidays = useCatalog('holidays');
    const calendars = itemsOf(holidays.data);

    // A new calendar opens only once the listener has it, or it would first show as gone.
    const canOpen = calendars.some(({ id }) => id === wantedId);
    useEffect(() => {
        if (canOpen) {
            setWantedId(null);
            navigation.navigate('HolidayCalendar', { id: wantedId });
        }
    }, [canOpen, wantedId, navigation]);

    return (
        <Page
            title={t('leave.calendars.title')}
            refreshes={holidays}
            footer={
                <Button
                    icon="plus"
                    label={t('leave.calendars.add')}
                    disabled={holidays.data === undefined}
                    onPress={() => setIsAdding(true)}
                />
            }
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
                                    onPress={() => setWantedId(id)}
                                />
                            ))}
                        </Panel>
                    )
                }
            </QueryState>
            {isAdding ? (
                <CalendarSheet
                    offersDefault={calendars.length > 0}
                    onSaved={setWantedId}
                    onClose={() => setIsAdding(false)}
                />
            ) : null}
        </Page>
    );
};

export default HolidaysScreen;
