// Every recorded change in the organization. The export holds what the filters leave.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EntriesPage from '../../../components/audit/EntriesPage';
import { Button, FailureNote } from '../../../components/kit';
import { useAuditLog } from '../../../hooks/audit';
import { useExport } from '../../../hooks/exports';
import AuditFilters from './AuditFilters';

const AuditLogScreen = () => {
    const { t } = useTranslation();
    const [filter, setFilter] = useState({});
    const log = useAuditLog(filter);
    const { mutate, isPending, error, rowCount } = useExport();

    const footer = (
        <>
            <FailureNote failure={error} />
            <Button
                variant="secondary"
                icon="tray-arrow-down"
                label={isPending ? t('monthEnd.exports.progress', { count: rowCount }) : t('audit.export')}
                busy={isPending}
                onPress={() => mutate({ kind: 'audit', filter })}
            />
        </>
    );
    return (
        <EntriesPage
            namesSubject
            title={t('audit.title')}
            query={log}
            header={<AuditFilters filter={filter} onChange={setFilter} />}
            footer={log.data?.length > 0 ? footer : null}
            empty={{
                icon: 'history',
                title: t('common.noMatches'),
                message: t('audit.noMatchesHint'),
                action: { label: t('audit.filter.clear'), onPress: () => setFilter({}) },
            }}
        />
    );
};

export default AuditLogScreen;
