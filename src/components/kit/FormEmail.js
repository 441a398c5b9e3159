// A form's e-mail field.
import FormText from './FormText';

const FormEmail = (props) => (
    <FormText
        name="email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
    />
);

export default FormEmail;
