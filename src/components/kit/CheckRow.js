// A row that is ticked or not: a `checkbox`, a `radio` or a `switch`.
import Icon from './Icon';
import ListRow from './ListRow';

const MARKS = {
    checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline', size: 24 },
    radio: { on: 'radiobox-marked', off: 'radiobox-blank', size: 24 },
    switch: { on: 'toggle-switch', off: 'toggle-switch-off-outline', size: 40 },
};

const CheckRow = ({ role = 'checkbox', label, checked, onChange, ...props }) => {
    const { on, off, size } = MARKS[role];
    return (
        <ListRow
            role={role}
            aria-checked={Boolean(checked)}
            title={label}
            chevron={false}
            trailing={<Icon name={checked ? on : off} size={size} tone={checked ? 'accent' : 'faint'} />}
            onPress={() => onChange(!checked)}
            {...props}
        />
    );
};

export default CheckRow;
