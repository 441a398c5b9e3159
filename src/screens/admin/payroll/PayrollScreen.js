// A month's payroll: its drafts with their totals, and who has been issued a payslip.
import { monthOf } from '@staffroom/functions/domain/days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, MonthStepper, PageFrame, SegmentBar } from '../../../components/kit';
import PayShield from '../../../components/payslips/PayShield';
import EmployeeSheet from '../../../components/people/EmployeeSheet';
import { usePayroll } from '../../../hooks/payroll';
import { useToday } from '../../../hooks/session';
import PayrollList from './PayrollList';
import SettleSheet from './SettleSheet';

const PayrollScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const today = useToday();
    const { period = monthOf(today), list = 'drafts' } = route.params ?? {};
    const summary = usePayroll(period).data;
    const counts = { drafts: summary?.draftCount ?? 0, issued: summary?.publishedCount ?? 0 };
    const [payeeRoute, setPayeeRoute] = useState(null);
    const [settling, setSettling] = useState(null);
    const settle = (action) => setSettling({ action, reviewed: summary });
    const importFile = () => navigation.navigate('Import', { kind: 'payslips' });
    const openPayee = (employeeId) => {
        setPayeeRoute(null);
        navigation.navigate(payeeRoute, { period, employeeId });
    };
    const title = t('payslips.payroll.title');

    const actions = (
        <>
            <IconButton
                icon="magnify"
                label={t('payslips.payroll.find')}
                onPress={() => setPayeeRoute('PayrollEntry')}
            />
            <IconButton icon="file-upload-outline" label={t('imports.payslips.title')} onPress={importFile} />
            <IconButton
                icon="plus"
                label={t('payslips.payroll.add')}
                onPress={() => setPayeeRoute('PayslipForm')}
            />
        </>
    );
    const toolbar = (
        <>
            <MonthStepper month={period} onChange={(month) => navigation.setParams({ period: month })} />
            <SegmentBar
                label={title}
                options={Object.entries(counts).map(([value, total]) => ({
                    value,
                    label: t(`payslips.payroll.${value}.tab`, { total }),
                }))}
                value={list}
                onChange={(value) => navigation.setParams({ list: value })}
            />
        </>
    );
    const publish = (
        <Button
            label={t('payslips.publishPayroll.confirm', { count: counts.drafts })}
            onPress={() => settle('publishPayroll')}
        />
    );
    return (
        <PayShield title={title}>
            <PageFrame
                title={title}
                actions={actions}
                toolbar={toolbar}
                footer={counts.drafts > 0 ? publish : null}
            >
                <PayrollList
                    period={period}
                    list={list}
                    summary={summary}
                    onImport={importFile}
                    onDiscard={() => settle('discardPayroll')}
                />
            </PageFrame>
            {payeeRoute ? (
                <EmployeeSheet
                    title={t('payslips.payroll.whose')}
                    onPick={openPayee}
                    onClose={() => setPayeeRoute(null)}
                />
            ) : null}
            {settling ? (
                <SettleSheet
                    {...settling}
                    remaining={counts.drafts}
                    onPublished={() => navigation.setParams({ list: 'issued' })}
                    onClose={() => setSettling(null)}
                />
            ) : null}
        </PayShield>
    );
};

export default PayrollScreen;
