// One person's month as HR sees it: where their published payslip stands, and the figures of any draft.
import { isLive } from '@staffroom/functions/domain/payslips/payslip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    Button,
    ButtonRow,
    Callout,
    ConfirmSheet,
    ListRow,
    Page,
    Panel,
    Placeholder,
    QueryState,
    StatusLabel,
} from '../../../components/kit';
import PayShield from '../../../components/payslips/PayShield';
import PayslipFigures from '../../../components/payslips/PayslipFigures';
import { useDiscardDraft, usePayrollEntry } from '../../../hooks/payroll';
import { formatMoment, formatMonth } from '../../../utils/format';
import { payslipStatus } from '../../../utils/payText';
import WithdrawSheet from './WithdrawSheet';

const Entry = ({ draft, issued }) => {
    const { t } = useTranslation();
    if (!draft && !issued) {
        return <Placeholder icon="wallet-outline" title={t('payslips.entry.empty')} />;
    }
    return (
        <>
            {issued ? (
                <Panel note={isLive(issued) ? t('payslips.entry.private') : null}>
                    <ListRow
                        title={t('payslips.detail.title')}
                        subtitle={formatMoment(issued.withdrawnAt ?? issued.publishedAt)}
                        trailing={<StatusLabel {...payslipStatus(issued)} />}
                    />
                </Panel>
            ) : null}
            {draft ? (
                <>
                    <Callout
                        title={t(issued ? 'payslips.entry.draftCorrection' : 'payslips.entry.draft')}
                        message={draft.reason ?? t('payslips.entry.draftHint')}
                    />
                    <PayslipFigures payslip={draft} />
                </>
            ) : null}
        </>
    );
};

const PayrollEntryScreen = ({ navigation, route: { params } }) => {
    const { t } = useTranslation();
    const entry = usePayrollEntry(params);
    const discard = useDiscardDraft();
    const [asking, setAsking] = useState(null);
    const close = () => setAsking(null);
    const { person, draft, issued } = entry.data ?? {};
    const bar = {
        title: person?.fullName ?? t('payslips.detail.title'),
        subtitle: formatMonth(params.period),
    };
    const removal = (draft && 'discard') || (isLive(issued) && 'withdraw');
    const change = (draft && 'edit') || (isLive(issued) ? 'correct' : 'add');

    const footer = (
        <ButtonRow>
            {removal ? (
                <Button
                    variant="dangerOutline"
                    label={t(`payslips.${removal}.action`)}
                    onPress={() => setAsking(removal)}
                />
            ) : null}
            <Button
                label={t(`payslips.entry.${change}`)}
                onPress={() => navigation.navigate('PayslipForm', params)}
            />
        </ButtonRow>
    );
    return (
        <>
            <PayShield {...bar}>
                <Page {...bar} footer={person ? footer : null}>
                    <QueryState query={entry}>{() => <Entry draft={draft} issued={issued} />}</QueryState>
                </Page>
            </PayShield>
            <ConfirmSheet
                destructive
                visible={asking === 'discard'}
                title={t('payslips.discard.title')}
                message={t('payslips.discardPayroll.message')}
                confirmLabel={t('payslips.discard.action')}
                onConfirm={() => discard.mutateAsync(params)}
                onClose={close}
            />
            {asking === 'withdraw' ? <WithdrawSheet issued={issued} onClose={close} /> : null}
        </>
    );
};

export default PayrollEntryScreen;
