// A form's field, drawn `as` any control that takes `value`, `onChange` and `error`.
import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { useReveal } from './Scroller';
import { useFormField } from './useFormField';

const FormField = ({ as: Control, form, name, onChange, ...props }) => {
    const field = useFormField(form, name);
    const frame = useRef(null);
    const reveal = useReveal();
    // The form focuses its first error. A picker takes no focus, so it is scrolled to instead.
    useImperativeHandle(field.ref, () => ({ focus: () => reveal(frame.current) }));
    const change = (value) => {
        field.onChange(value);
        onChange?.(value);
    };
    return (
        <View ref={frame}>
            <Control value={field.value} error={field.error} onChange={change} {...props} />
        </View>
    );
};

export default FormField;
