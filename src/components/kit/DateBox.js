// A labelled day (`YYYY-MM-DD`) or, with `mode="time"`, time of day (`HH:MM`), picked with the phone's picker.
import { useState } from 'react';
import { device } from '../../context/handedIn';
import { formatDay, formatTimeOfDay } from '../../utils/format';
import PickerBox from './PickerBox';

const MODES = {
    date: { icon: 'calendar-blank-outline', format: formatDay },
    time: { icon: 'clock-outline', format: formatTimeOfDay },
};

/** The picker opens at `startAt` while there is no value. */
const DateBox = ({ mode = 'date', value, startAt, min, max, clearable, onChange, ...box }) => {
    const [isOpen, setIsOpen] = useState(false);
    const { icon, format } = MODES[mode];
    const pick = (picked) => {
        setIsOpen(false);
        onChange(picked);
    };
    return (
        <>
            <PickerBox
                icon={icon}
                text={value ? format(value) : null}
                onOpen={() => setIsOpen(true)}
                onClear={clearable ? () => onChange(null) : null}
                {...box}
            />
            {isOpen ? (
                <device.DatePicker
                    mode={mode}
                    title={box.label}
                    value={value || startAt}
                    min={min}
                    max={max}
                    onPick={pick}
                    onClose={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
};

export default DateBox;
