// The week's rows and totals, and the ways to add and change rows.
import { MOST_ROWS, dayTotalsOf, missingFrom } from '@staffroom/functions/domain/timesheets/grid';
import { addWeeks } from '@staffroom/functions/domain/timesheets/week';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Placeholder } from '../../../components/kit';
import { ClockedTotals, EnteredTotals } from '../../../components/timesheets/DayTotals';
import HoursRow from '../../../components/timesheets/HoursRow';
import { isEditable, useRows, useSheet, useSheetEditor } from '../../../hooks/timesheets';
import { spacing, usePalette } from '../../../theme';
import RowSheet from './RowSheet';

const LiveRow = ({ sheet, id, days, onEdit }) => {
    const row = useRows(sheet, (rows) => rows.find((each) => each.id === id));
    const { type } = useSheetEditor(sheet);
    if (!isEditable(sheet, days)) {
        return <HoursRow row={row} days={days} />;
    }
    const hasClosedHours = days.some(({ isClosed }, column) => isClosed && row.hours[column]);
    return <HoursRow row={row} days={days} onType={type} onEdit={hasClosedHours ? null : onEdit} />;
};

const LiveTotals = ({ sheet, days }) => <EnteredTotals days={days} totals={useRows(sheet, dayTotalsOf)} />;

const AddRows = ({ sheet, isEmpty, onAdd }) => {
    const { t } = useTranslation();
    const palette = usePalette();
    const lastWeek = useSheet(addWeeks(sheet.weekStart, -1)).data;
    const copiable = useRows(sheet, (rows) => missingFrom(rows, lastWeek?.rows ?? []));
    const { add } = useSheetEditor(sheet);
    return (
        <View style={[styles.band, { backgroundColor: palette.surface, borderColor: palette.border }]}>
            {isEmpty ? (
                <Placeholder
                    compact
                    title={t('timesheets.empty.title')}
                    message={t('timesheets.empty.message')}
                />
            ) : null}
            <View style={[styles.buttons, isEmpty && styles.centered]}>
                <Button compact variant="quiet" icon="plus" label={t('timesheets.row.add')} onPress={onAdd} />
                {copiable.length > 0 ? (
                    <Button
                        compact
                        variant="quiet"
                        icon="content-copy"
                        label={t('timesheets.copyLastWeek')}
                        onPress={() => add(copiable)}
                    />
                ) : null}
            </View>
        </View>
    );
};

const WeekGrid = ({ sheet, days }) => {
    const ids = useRows(sheet, (rows) => rows.map(({ id }) => id));
    const [naming, setNaming] = useState(null);
    const rename = useCallback((row) => setNaming({ row }), []);
    return (
        <>
            {ids.map((id) => (
                <LiveRow key={id} sheet={sheet} id={id} days={days} onEdit={rename} />
            ))}
            {isEditable(sheet, days) && ids.length < MOST_ROWS ? (
                <AddRows sheet={sheet} isEmpty={ids.length === 0} onAdd={() => setNaming({})} />
            ) : null}
            <LiveTotals sheet={sheet} days={days} />
            <ClockedTotals days={days} />
            {naming ? <RowSheet sheet={sheet} row={naming.row} onClose={() => setNaming(null)} /> : null}
        </>
    );
};

const styles = StyleSheet.create({
    band: { padding: spacing.xs, borderBottomWidth: StyleSheet.hairlineWidth },
    buttons: { flexDirection: 'row', flexWrap: 'wrap' },
    centered: { justifyContent: 'center' },
});

export default WeekGrid;
