// Chips as a form's control.
import { ChipBar, Labelled } from '../kit';

const LabelledChips = ({ label, error, style, ...chips }) => (
    <Labelled label={label} error={error} style={style}>
        <ChipBar label={label} {...chips} />
    </Labelled>
);

export default LabelledChips;
