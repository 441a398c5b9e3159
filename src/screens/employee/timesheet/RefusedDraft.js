// Why the server refused what was typed. After another phone's change, either version can be kept.
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Callout } from '../../../components/kit';
import { useSheetEditor } from '../../../hooks/timesheets';
import { refusalText } from '../../../i18n/refusalText';
import { formatDuration } from '../../../utils/format';

const RefusedDraft = ({ sheet, refusal }) => {
    const { t } = useTranslation();
    const { discard, overwrite } = useSheetEditor(sheet);
    const other = refusal.code === 'timesheets.changedElsewhere' && refusal.params;
    const message = other
        ? t('timesheets.saving.otherPhone', { hours: formatDuration(other.total) })
        : refusalText(refusal);
    return (
        <>
            <Callout tone="danger" title={t('timesheets.saving.refused')} message={message} />
            <ButtonRow>
                <Button variant="secondary" label={t('timesheets.saving.discard')} onPress={discard} />
                {other ? (
                    <Button
                        label={t('timesheets.saving.overwrite')}
                        onPress={() => overwrite(other.revision)}
                    />
                ) : null}
            </ButtonRow>
        </>
    );
};

export default RefusedDraft;
