// A form's field, drawn `as` any control that takes `value`, `onChange` and `error`.
import { useFormField } from './useFormField';

const FormField = ({ as: Control, form, name, onChange, ...props }) => {
    const field = useFormField(form, name);
    const change = (value) => {
        field.onChange(value);
        onChange?.(value);
    };
    return <Control value={field.value} error={field.error} onChange={change} {...props} />;
};

export default FormField;
