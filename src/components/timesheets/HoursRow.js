// One project or task across the week. Without `onType` it is read-only.
import { parseHours, totalOf } from '@staffroom/functions/domain/timesheets/hours';
import { memo, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatDay, formatDuration } from '../../utils/format';
import { rowText } from '../../utils/timesheetText';
import { Button } from '../kit';
import GridBand from './GridBand';
import HoursCell from './HoursCell';

const WHOLE_HOURS = /^\d\d?$/;

const HoursRow = ({ row, days, onType, onEdit }) => {
    const { t } = useTranslation();
    const inputs = useRef([]);
    const [focused, setFocused] = useState(null);
    const [typedIn, setTypedIn] = useState(null);
    const events = useMemo(
        () => ({
            attach: (column, input) => void (inputs.current[column] = input),
            type: (column, text) => {
                setTypedIn(column);
                onType(row.id, column, text);
            },
            focus: (column) => {
                setTypedIn(null);
                setFocused(column);
            },
            blur: (column) => setFocused((current) => (current === column ? null : current)),
            moveOn: (column) => inputs.current[column + 1]?.focus(),
        }),
        [onType, row.id],
    );

    // `7:3` is no mistake while it is on its way to `7:30`.
    const wrong = row.hours.map(
        (text, column) =>
            parseHours(text) === null && (column !== focused || parseHours(`${text}0`) === null),
    );
    const name = rowText(row);

    // A cell opens with its text selected, so the colon waits until typing has put the cursor at the end.
    const offersColon =
        Platform.OS === 'android' && typedIn === focused && WHOLE_HOURS.test(row.hours[focused]);
    const colonKey = (
        <Button
            compact
            variant="quiet"
            icon="plus"
            label={t('timesheets.minutes')}
            onPress={() => events.type(focused, `${row.hours[focused]}:`)}
        />
    );

    return (
        <GridBand
            title={row.project}
            subtitle={row.task}
            total={offersColon ? null : formatDuration(totalOf(row.hours))}
            action={onEdit && { label: t('timesheets.row.edit', { name }), onPress: () => onEdit(row) }}
            problem={wrong.includes(true) && t('timesheets.refusals.hours')}
            accessory={offersColon ? colonKey : null}
            days={days}
            renderDay={({ day, kind, isClosed }, column) => (
                <HoursCell
                    label={`${name}, ${formatDay(day, 'weekdayLong')}`}
                    text={row.hours[column]}
                    column={column}
                    isWrong={wrong[column]}
                    isFocused={column === focused}
                    isRestDay={kind === 'restDay'}
                    isReadOnly={!onType || Boolean(isClosed)}
                    events={events}
                />
            )}
        />
    );
};

export default memo(HoursRow);
