// A screen for a `useActionForm`: its fields, and its button pinned under an optional `summary`.
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import DiscardSheet from './DiscardSheet';
import Page from './Page';
import SubmitButton from './SubmitButton';

const FormPage = ({ form, submitLabel, summary, blocked, ...page }) => (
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
        <DiscardSheet question={form.leaveQuestion} />
    </>
);

const styles = StyleSheet.create({
    fields: { gap: spacing.lg },
});

export default FormPage;
