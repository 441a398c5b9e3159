// A form's text field. The keyboard's key moves to the field named `next`, or submits when it is the `last`.
import TextBox from './TextBox';
import { useFormField } from './useFormField';

const FormText = ({ form, name, next, last, ...box }) => {
    const { ref, value, error, onChange, onBlur } = useFormField(form, name);
    return (
        <TextBox
            ref={ref}
            value={String(value ?? '')}
            error={error}
            onChangeText={onChange}
            onBlur={onBlur}
            {...(next && {
                enterKeyHint: 'next',
                submitBehavior: 'submit',
                onSubmitEditing: () => form.setFocus(next),
            })}
            {...(last && { enterKeyHint: 'done', onSubmitEditing: () => form.submit() })}
            {...box}
        />
    );
};

export default FormText;
