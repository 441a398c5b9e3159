// Typing one person's payslip, or a correction to it. It is saved as a draft.
import { isLive } from '@staffroom/functions/domain/payslips/payslip';
import { useTranslation } from 'react-i18next';
import { DiscardSheet, FormField, FormPage, FormText, MissingPage } from '../../../components/kit';
import CurrencyBox from '../../../components/payslips/CurrencyBox';
import PayShield from '../../../components/payslips/PayShield';
import { usePayrollEntry, usePayslipForm, useRecentPayrolls } from '../../../hooks/payroll';
import { formatMonth } from '../../../utils/format';
import FigureFields from './FigureFields';

// The form's values and their guard live outside the shield, so they outlast a look at another app.
const PayslipForm = ({ navigation, params, entry: { person, draft, issued }, currency }) => {
    const { t } = useTranslation();
    const { period } = params;
    const onDone = () => navigation.popTo('Payroll', { period, list: 'drafts' });
    const form = usePayslipForm({ ...params, draft, currency, onDone });
    const bar = { title: person?.fullName, subtitle: formatMonth(period) };
    return (
        <>
            <PayShield {...bar}>
                <FormPage unguarded {...bar} form={form} submitLabel={t('payslips.form.submit')}>
                    {isLive(issued) ? (
                        <FormText
                            form={form}
                            name="reason"
                            label={t('payslips.form.reason')}
                            hint={t('payslips.reasonHint')}
                        />
                    ) : null}
                    <FormField as={CurrencyBox} form={form} name="currency" />
                    <FigureFields form={form} />
                </FormPage>
            </PayShield>
            <DiscardSheet form={form} />
        </>
    );
};

const PayslipFormScreen = ({ navigation, route: { params } }) => {
    const { t } = useTranslation();
    const entry = usePayrollEntry(params);
    const recent = useRecentPayrolls();
    return entry.data && recent.data ? (
        <PayslipForm
            navigation={navigation}
            params={params}
            entry={entry.data}
            currency={recent.data[0]?.lastCurrency ?? null}
        />
    ) : (
        <MissingPage title={t('payslips.detail.title')} query={[entry, recent]} />
    );
};

export default PayslipFormScreen;
