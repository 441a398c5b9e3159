// A row of the org tree, a department or one of its people, set in by a line for each department above it.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, usePalette } from '../../theme';
import { formatNumber, joinFacts } from '../../utils/format';
import { Icon, ListRow } from '../kit';
import PersonRow from './PersonRow';

// Any deeper, and a small phone would have no room left for the name.
const MOST_LINES = 6;

const DepartmentRow = ({ branch, head, isOpen, onToggle }) => {
    const { t } = useTranslation();
    const name = branch.name ?? t('directory.noDepartment');
    const ledBy = head && t('directory.tree.head', { name: head.fullName });
    const hasPeople = branch.people.length > 0;
    return (
        <ListRow
            title={name}
            subtitle={ledBy}
            value={formatNumber(branch.headcount)}
            trailing={
                <Icon
                    name={isOpen ? 'chevron-up' : 'chevron-down'}
                    tone="faint"
                    style={[styles.chevron, !hasPeople && styles.unseen]}
                />
            }
            chevron={false}
            style={styles.content}
            {...(hasPeople && {
                'aria-label': joinFacts(name, ledBy, t('directory.people', { count: branch.headcount })),
                'aria-expanded': isOpen,
                onPress: () => onToggle(branch.id),
            })}
        />
    );
};

const TreeRow = ({ row: { depth, person, branch, isOpen }, head, onToggle }) => {
    const borderColor = usePalette().inputBorder;
    return (
        <View style={styles.row}>
            {Array.from({ length: Math.min(depth, MOST_LINES) }, (_, level) => (
                <View key={level} style={[styles.line, { borderColor }]} />
            ))}
            {person ? (
                <PersonRow person={person} style={styles.content} />
            ) : (
                <DepartmentRow branch={branch} head={head} isOpen={isOpen} onToggle={onToggle} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    line: { width: spacing.lg + 1, borderRightWidth: 1 },
    content: { flex: 1 },
    chevron: { marginHorizontal: -spacing.xs },
    unseen: { opacity: 0 },
});

export default TreeRow;
