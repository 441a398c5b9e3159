// Adds a row, offering recent projects, or renames or removes `row`.
import { foldText, matcherFor } from '@staffroom/functions/domain/search';
import { missingFrom, workKeyOf } from '@staffroom/functions/domain/timesheets/grid';
import { totalOf } from '@staffroom/functions/domain/timesheets/hours';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, FormSheet, FormText, Icon, ListRow, Panel } from '../../../components/kit';
import { useLatestWeeks, useRowForm, useRows, useSheetEditor } from '../../../hooks/timesheets';
import { formatDuration } from '../../../utils/format';
import { rowText } from '../../../utils/timesheetText';

const MOST_OFFERED = 4;

const RecentProjects = ({ sheet, form, onPick }) => {
    const { t } = useTranslation();
    const matches = matcherFor(useWatch({ control: form.control, name: 'project' }));
    const recent = useLatestWeeks().flatMap((week) => week.rows);
    const offered = missingFrom(useRows(sheet), recent).filter((row) => matches(foldText(rowText(row))));
    return offered.length > 0 ? (
        <Panel title={t('timesheets.row.recent')}>
            {offered.slice(0, MOST_OFFERED).map((row) => (
                <ListRow
                    key={workKeyOf(row)}
                    title={rowText(row)}
                    chevron={false}
                    trailing={<Icon name="plus" tone="accent" />}
                    onPress={() => onPick(row)}
                />
            ))}
        </Panel>
    ) : null;
};

const RowSheet = ({ sheet, row, onClose }) => {
    const { t } = useTranslation();
    const form = useRowForm(sheet, row, onClose);
    const editor = useSheetEditor(sheet);
    const [isRemoving, setIsRemoving] = useState(false);
    const total = row ? totalOf(row.hours) : 0;
    const pick = (recent) => {
        editor.add([recent]);
        onClose();
    };
    const remove = () => {
        editor.remove(row.id);
        onClose();
    };
    return (
        <FormSheet
            form={form}
            title={t(row ? 'timesheets.row.editTitle' : 'timesheets.row.add')}
            submitLabel={t(row ? 'common.save' : 'timesheets.row.confirm')}
            onClose={onClose}
        >
            <FormText form={form} name="project" next="task" label={t('timesheets.row.project')} />
            <FormText form={form} name="task" last label={t('timesheets.row.task')} />
            {row ? (
                <Button
                    variant="dangerOutline"
                    label={t('timesheets.row.remove')}
                    onPress={total > 0 ? () => setIsRemoving(true) : remove}
                />
            ) : (
                <RecentProjects sheet={sheet} form={form} onPick={pick} />
            )}
            <ConfirmSheet
                visible={isRemoving}
                destructive
                title={t('timesheets.row.removeQuestion')}
                message={t('timesheets.row.removeConsequence', { hours: formatDuration(total) })}
                confirmLabel={t('common.remove')}
                onConfirm={remove}
                onClose={() => setIsRemoving(false)}
            />
        </FormSheet>
    );
};

export default RowSheet;
