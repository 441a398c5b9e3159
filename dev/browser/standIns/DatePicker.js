// The browser's own date and time input, in a sheet.
import { useState } from 'react';
import { BottomSheet, Button } from '../../../src/components/kit';

const inputStyle = {
    padding: 12,
    border: '1px solid #98a2b3',
    borderRadius: 10,
    background: 'none',
    font: '17px system-ui',
};

export const DatePicker = ({ mode, title, value, min, max, onPick, onClose }) => {
    const [shown, setShown] = useState(value ?? '');
    const isAllowed = shown && !(min && shown < min) && !(max && shown > max);
    return (
        <BottomSheet
            title={title}
            onClose={onClose}
            footer={<Button label="Done" disabled={!isAllowed} onPress={() => onPick(shown)} />}
        >
            <input
                type={mode}
                aria-label={title}
                value={shown}
                min={min}
                max={max}
                style={inputStyle}
                onChange={(event) => setShown(event.target.value)}
            />
        </BottomSheet>
    );
};
