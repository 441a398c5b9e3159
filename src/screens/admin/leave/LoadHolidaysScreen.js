// Loads a country's or region's public holidays into a calendar, leaving out any that HR unticks.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import BookedLeaveSheet from '../../../components/holidays/BookedLeaveSheet';
import {
    Button,
    CheckRow,
    ChoiceBox,
    FailureNote,
    Page,
    Panel,
    QueryState,
    Text,
} from '../../../components/kit';
import { useAction } from '../../../hooks/data';
import { useHolidayRegions, useHolidaySaving, usePublicHolidays } from '../../../hooks/holidays';
import { formatDay } from '../../../utils/format';

const LoadHolidaysScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { id, year } = route.params;
    const [region, setRegion] = useState(null);
    const [unticked, setUnticked] = useState({});
    const regions = useHolidayRegions();
    const offered = usePublicHolidays(id, region, Number(year));
    const { save, question } = useHolidaySaving(id, navigation.goBack);
    const saving = useAction(save);

    const options = useMemo(
        () => regions.data?.map(({ code, name }) => ({ value: code, label: name })),
        [regions.data],
    );
    const holidays = (offered.data ?? []).filter(({ date }) => !unticked[date]);
    const add = () => saving.mutate({ holidays });
    const chooseRegion = (code) => {
        setRegion(code);
        setUnticked({});
    };

    return (
        <Page
            title={t('leave.load.title')}
            subtitle={year}
            footer={
                holidays.length > 0 ? (
                    <>
                        <FailureNote failure={saving.error} onRetry={add} />
                        <Button
                            label={t('leave.load.add', { count: holidays.length })}
                            busy={saving.isPending}
                            onPress={add}
                        />
                    </>
                ) : null
            }
        >
            <QueryState query={regions}>
                {() => (
                    <ChoiceBox
                        label={t('leave.load.region')}
                        options={options}
                        value={region}
                        onChange={chooseRegion}
                    />
                )}
            </QueryState>
            {region ? (
                <QueryState query={offered} empty={{ title: t('leave.holidays.empty', { year }) }}>
                    {(all) => (
                        <Panel>
                            {all.map(({ date, name }) => (
                                <CheckRow
                                    key={date}
                                    label={name}
                                    subtitle={formatDay(date, 'full')}
                                    checked={!unticked[date]}
                                    onChange={(isOn) => setUnticked({ ...unticked, [date]: !isOn })}
                                />
                            ))}
                        </Panel>
                    )}
                </QueryState>
            ) : null}
            <Text variant="caption">{t('leave.load.credit')}</Text>
            {question ? <BookedLeaveSheet question={question} /> : null}
        </Page>
    );
};

export default LoadHolidaysScreen;
