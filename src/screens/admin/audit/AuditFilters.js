// Narrows the audit log by person, kind and dates.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { ChoiceBox, DateBox } from '../../../components/kit';
import EmployeeBox from '../../../components/people/EmployeeBox';
import { useToday } from '../../../hooks/session';
import { spacing } from '../../../theme';
import { kindOptions } from '../../../utils/auditText';

// What a picked value and its clear button need. A pair that lacks the room is stacked.
const FILLED_WIDTH = 160;

const AuditFilters = ({ filter, onChange }) => {
    const { t } = useTranslation();
    const today = useToday();
    const { fontScale } = useWindowDimensions();
    const box = (name, placeholder) => ({
        label: t(`audit.filter.${name}`),
        placeholder: t(`audit.filter.${placeholder}`),
        value: filter[name],
        onChange: (value) => onChange({ ...filter, [name]: value }),
    });
    const half = (name) => [styles.half, filter[name] && { flexBasis: FILLED_WIDTH * fontScale }];
    const latest = filter.to ?? today;
    return (
        <View style={styles.pairs}>
            <View style={styles.pair}>
                <View style={half('personId')}>
                    <EmployeeBox {...box('personId', 'anyone')} statuses={null} />
                </View>
                <View style={half('kind')}>
                    <ChoiceBox
                        {...box('kind', 'anyKind')}
                        options={kindOptions()}
                        onClear={() => onChange({ ...filter, kind: null })}
                    />
                </View>
            </View>
            <View style={styles.pair}>
                <View style={half('from')}>
                    <DateBox {...box('from', 'anyDate')} clearable startAt={latest} max={latest} />
                </View>
                <View style={half('to')}>
                    <DateBox
                        {...box('to', 'anyDate')}
                        clearable
                        startAt={today}
                        min={filter.from}
                        max={today}
                    />
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    pairs: { gap: spacing.sm },
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    half: { flexBasis: '45%', flexGrow: 1 },
});

export default AuditFilters;
