// Narrows the audit log by person, kind and dates.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceBox, DateBox } from '../../../components/kit';
import EmployeeBox from '../../../components/people/EmployeeBox';
import { useToday } from '../../../hooks/session';
import { spacing } from '../../../theme';
import { kindOptions } from '../../../utils/auditText';

const AuditFilters = ({ filter, onChange }) => {
    const { t } = useTranslation();
    const today = useToday();
    const box = (name, placeholder) => ({
        label: t(`audit.filter.${name}`),
        placeholder: t(`audit.filter.${placeholder}`),
        value: filter[name],
        onChange: (value) => onChange({ ...filter, [name]: value }),
    });
    const latest = filter.to ?? today;
    return (
        <View style={styles.grid}>
            <View style={styles.half}>
                <EmployeeBox {...box('personId', 'anyone')} statuses={null} />
            </View>
            <View style={styles.half}>
                <ChoiceBox
                    {...box('kind', 'anyKind')}
                    options={kindOptions()}
                    onClear={() => onChange({ ...filter, kind: null })}
                />
            </View>
            <View style={styles.half}>
                <DateBox {...box('from', 'anyDate')} clearable startAt={latest} max={latest} />
            </View>
            <View style={styles.half}>
                <DateBox {...box('to', 'anyDate')} clearable startAt={today} min={filter.from} max={today} />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    half: { flexBasis: '40%', flexGrow: 1 },
});

export default AuditFilters;
