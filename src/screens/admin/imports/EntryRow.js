// One row of a preview: who it is about, and each value that it would change.
import { useTranslation } from 'react-i18next';
import { ListRow, Portrait, Text } from '../../../components/kit';
import { formatDay, formatNumber, joinFacts } from '../../../utils/format';

const EntryRow = ({ row, fullName, email, corrects, changes = [] }) => {
    const { t } = useTranslation();
    const formats = { role: (role) => t(`people.roles.${role}`), startDate: formatDay };
    const inWords = ({ role, name, value }) =>
        role
            ? { name: t(`imports.roles.${role}`), value: formats[role]?.(value) ?? value }
            : { name, value: formatNumber(value) };
    return (
        <ListRow
            leading={<Portrait name={fullName} />}
            title={fullName}
            subtitle={joinFacts(
                t('imports.preview.row', { row }),
                email,
                corrects && t('imports.preview.correction'),
            )}
            below={changes.map((change) => (
                <Text key={change.role ?? change.name} variant="detail" tone="text">
                    {t('imports.preview.change', inWords(change))}
                </Text>
            ))}
        />
    );
};

export default EntryRow;
