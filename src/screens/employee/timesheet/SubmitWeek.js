// The footer of a draft: how saving stands or what blocks it, and Submit week.
import { dayTotalsOf, problemIn } from '@staffroom/functions/domain/timesheets/grid';
import { sumOf } from '@staffroom/functions/domain/timesheets/hours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Text } from '../../../components/kit';
import { useDraftProgress, useRows, useSubmitWeek } from '../../../hooks/timesheets';
import { formatDuration } from '../../../utils/format';
import { weekText } from '../../../utils/timesheetText';

const weekTotalOf = (rows) => sumOf(dayTotalsOf(rows));

const noteFor = ({ hasProblem, hasHours, isUnsent, failure }) => {
    if (hasProblem) {
        return 'saving.blocked';
    }
    if (!hasHours) {
        return 'refusals.noHours';
    }
    if (failure) {
        return 'saving.onPhone';
    }
    return isUnsent ? 'saving.busy' : 'saving.saved';
};

const Confirmation = ({ sheet, onClose }) => {
    const { t } = useTranslation();
    const hours = formatDuration(useRows(sheet, weekTotalOf));
    return (
        <ConfirmSheet
            title={t('timesheets.submission.question', { hours, week: weekText(sheet.weekStart) })}
            message={t('timesheets.submission.consequence')}
            confirmLabel={t('timesheets.submission.confirm')}
            onConfirm={useSubmitWeek(sheet).mutateAsync}
            onClose={onClose}
        />
    );
};

const SubmitWeek = ({ sheet }) => {
    const { t } = useTranslation();
    const [isAsking, setIsAsking] = useState(false);
    const progress = useDraftProgress(sheet);
    const grid = useRows(sheet, (rows) => ({
        hasProblem: problemIn({ weekStart: sheet.weekStart, rows }) !== null,
        hasHours: weekTotalOf(rows) > 0,
    }));
    return (
        <>
            <Text variant="caption" centered>
                {t(`timesheets.${noteFor({ ...grid, ...progress })}`)}
            </Text>
            <Button
                label={t('timesheets.submission.open')}
                disabled={grid.hasProblem || !grid.hasHours}
                onPress={() => setIsAsking(true)}
            />
            {isAsking ? <Confirmation sheet={sheet} onClose={() => setIsAsking(false)} /> : null}
        </>
    );
};

export default SubmitWeek;
