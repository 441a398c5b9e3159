// A labelled choice of one option, or of several.
import { useState } from 'react';
import ChoiceSheet from './ChoiceSheet';
import PickerBox from './PickerBox';

const ChoiceBox = ({ options, value, multiple, onChange, ...box }) => {
    const [isOpen, setIsOpen] = useState(false);
    const picked = multiple ? (value ?? []) : [value ?? null];
    const labels = options.filter((option) => picked.includes(option.value)).map(({ label }) => label);
    return (
        <>
            <PickerBox text={labels.join(', ')} onOpen={() => setIsOpen(true)} {...box} />
            {isOpen ? (
                <ChoiceSheet
                    title={box.label}
                    options={options}
                    value={multiple ? picked : picked[0]}
                    multiple={multiple}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            ) : null}
        </>
    );
};

export default ChoiceBox;
