// What an import would do besides storing its rows.
import { useTranslation } from 'react-i18next';
import { ListRow, Panel } from '../../../components/kit';
import { formatMonth } from '../../../utils/format';

const Consequences = ({
    invitationCount,
    adminCount,
    departments = [],
    leaveTypes = [],
    accentedNames = [],
    periods,
    correctionCount,
}) => {
    const { t } = useTranslation();
    const counted = (name, count, row) =>
        count > 0 && { title: t(`imports.preview.${name}`, { count }), ...row };
    const rows = [
        periods && {
            icon: 'calendar-outline',
            title: t('imports.preview.periods', { months: periods.map(formatMonth).join(', ') }),
        },
        counted('corrections', correctionCount, { icon: 'file-replace-outline' }),
        counted('invitations', invitationCount, { icon: 'email-outline' }),
        counted('admins', adminCount, { icon: 'shield-account-outline', tone: 'warning' }),
        counted('departments', departments.length, {
            icon: 'sitemap-outline',
            subtitle: departments.join(', '),
        }),
        ...leaveTypes.map((type) => ({
            icon: 'calendar-heart-outline',
            title: t('imports.preview.leaveType', type),
            subtitle: t('imports.preview.leaveTypeHint', type),
        })),
        accentedNames.length > 0 && {
            icon: 'file-outline',
            title: t('imports.preview.accents', { names: accentedNames.join(', ') }),
            subtitle: t('imports.preview.accentsHint'),
        },
    ].filter(Boolean);
    return rows.length > 0 ? (
        <Panel>
            {rows.map((row) => (
                <ListRow key={row.title} lines={4} {...row} />
            ))}
        </Panel>
    ) : null;
};

export default Consequences;
