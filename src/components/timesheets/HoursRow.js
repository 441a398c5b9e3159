// One project or task across the week. Without `onType` it is read-only.
import { parseHours, totalOf } from '@staffroom/functions/domain/timesheets/hours';
import { memo, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../utils/format';
import GridBand from './GridBand';
import HoursCell from './HoursCell';
import { hoursInWords, rowInWords } from './wording';

const HoursRow = ({ row, days, onType, onEdit }) => {
    const { t } = useTranslation();
    const inputs = useRef([]);
    const [focused, setFocused] = useState(null);
    const events = useMemo(
        () => ({
            attach: (column, input) => void (inputs.current[column] = input),
            type: (column, text) => onType(row.id, column, text),
            focus: setFocused,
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
    const name = rowInWords(row);

    return (
        <GridBand
            title={row.project}
            subtitle={row.task}
            total={hoursInWords(totalOf(row.hours))}
            action={onEdit && { label: t('timesheets.row.edit', { name }), onPress: () => onEdit(row) }}
            problem={wrong.includes(true) && t('timesheets.refusals.hours')}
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
