// One row of a preview: who it is about, and their net pay or each value that it would change.
import { useTranslation } from 'react-i18next';
import { ListRow, Portrait, Text } from '../../../components/kit';
import { formatDay, formatNumber, joinFacts } from '../../../utils/format';
import { formatMoney } from '../../../utils/payText';

const EntryRow = ({ row, fullName, email, currency, net, corrects, isSkipped, changes = [] }) => {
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
                isSkipped && t('imports.preview.published'),
            )}
            value={currency && formatMoney(net, currency)}
            below={changes.map((change) => (
                <Text key={change.role ?? change.name} variant="detail" tone="text">
                    {t('imports.preview.change', inWords(change))}
                </Text>
            ))}
        />
    );
};

export default EntryRow;
