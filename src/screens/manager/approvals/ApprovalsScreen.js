// The one inbox for every kind of request. The `kind` param filters it.
import { MOST_AT_ONCE } from '@staffroom/functions/domain/approvals/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ApprovalRow from '../../../components/approvals/ApprovalRow';
import { KINDS } from '../../../components/approvals/kinds';
import { Button, Callout, IconButton, ListPage } from '../../../components/kit';
import { useInbox } from '../../../hooks/approvals';
import ApproveSeveral from './ApproveSeveral';
import InboxFilters from './InboxFilters';

const useSelection = (items) => {
    const [ids, setIds] = useState([]);
    const selected = items.filter(({ id }) => ids.includes(id));
    const select = (approvals) => setIds(approvals.slice(0, MOST_AT_ONCE).map(({ id }) => id));
    const toggle = (item) =>
        select(selected.includes(item) ? selected.filter((each) => each !== item) : [...selected, item]);
    return { selected, select, toggle };
};

const ApprovalsScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const kind = Object.keys(KINDS).find((each) => each === route.params?.kind) ?? null;
    const [view, setView] = useState('pending');
    const [refusals, setRefusals] = useState([]);
    const inbox = useInbox(view, kind);
    const isPending = view === 'pending';
    const selectable = (isPending && inbox.data) || [];
    const { selected, select, toggle } = useSelection(selectable);
    const hasSelection = selected.length > 0;

    const finish = (reasons) => {
        setRefusals(reasons);
        select([]);
    };
    const selectAll = (
        <Button
            compact
            variant="quiet"
            label={t(hasSelection ? 'approvals.several.clear' : 'approvals.several.selectAll')}
            onPress={() => select(hasSelection ? [] : selectable)}
        />
    );
    const refused = (
        <Callout
            tone="danger"
            title={t('approvals.several.refused', { count: refusals.length })}
            message={refusals.join('\n')}
        />
    );

    return (
        <ListPage
            title={t('approvals.title')}
            actions={
                <>
                    {selectable.length > 0 ? selectAll : null}
                    <IconButton
                        icon="account-switch-outline"
                        label={t('approvals.standIn.yours')}
                        onPress={() => navigation.navigate('StandIn')}
                    />
                </>
            }
            toolbar={
                <InboxFilters
                    view={view}
                    kind={kind}
                    onView={setView}
                    onKind={(chosen) => navigation.setParams({ kind: chosen ?? undefined })}
                />
            }
            header={isPending && refusals.length > 0 ? refused : null}
            footer={hasSelection ? <ApproveSeveral approvals={selected} onDone={finish} /> : null}
            query={inbox}
            empty={{
                icon: view === 'history' ? 'history' : 'check-all',
                title: t(`approvals.empty.${view}.title`),
                message: t(kind ? 'approvals.empty.ofKind' : `approvals.empty.${view}.message`),
            }}
            renderRow={(approval) => (
                <ApprovalRow
                    approval={approval}
                    showsOwner={view === 'everyone'}
                    isSelected={selected.includes(approval)}
                    onSelect={isPending ? () => toggle(approval) : null}
                    onOpen={() => navigation.navigate('Approval', { id: approval.id })}
                />
            )}
        />
    );
};

export default ApprovalsScreen;
