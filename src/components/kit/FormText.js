// A form's text field. The keyboard's key moves to the field named `next`, or submits when it is the `last`.
import { inLatinDigits } from '../../utils/digits';
import TextBox from './TextBox';
import { useFormField } from './useFormField';

const NUMBER_PADS = ['numeric', 'decimal', 'tel', 'numbers-and-punctuation'];

const FormText = ({ form, name, next, last, ...box }) => {
    const { ref, value, error, onChange, onBlur } = useFormField(form, name);
    const takesNumber = NUMBER_PADS.includes(box.inputMode ?? box.keyboardType);
    return (
        <TextBox
            ref={ref}
            value={String(value ?? '')}
            error={error}
            onChangeText={(typed) => onChange(takesNumber ? inLatinDigits(typed) : typed)}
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
