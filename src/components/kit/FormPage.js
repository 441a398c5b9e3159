// A screen for a `useActionForm`: its fields, and its button pinned under an optional `summary`.
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import DiscardSheet from './DiscardSheet';
import Page from './Page';
import SubmitButton from './SubmitButton';

/** Leaving it with unsaved changes asks first, unless it is `unguarded`. */
const FormPage = ({ form, submitLabel, summary, blocked, unguarded, ...page }) => (
    <>
        <Page
            contentStyle={styles.fields}
            footer={
                <>
                    {summary}
                    <SubmitButton form={form} label={submitLabel} disabled={blocked} />
                </>
            }
            {...page}
        />
        {unguarded ? null : <DiscardSheet form={form} />}
    </>
);

const styles = StyleSheet.create({
    fields: { gap: spacing.lg },
});

export default FormPage;
