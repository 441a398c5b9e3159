// The signed-in person's payslips by month. It shows no amount, so it needs no re-check.
import { yearOf } from '@staffroom/functions/domain/days';
import { isLive } from '@staffroom/functions/domain/payslips/payslip';
import { LEAVER } from '@staffroom/functions/domain/roles';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Callout, ListPage, ListRow, StatusLabel } from '../../../components/kit';
import SignOutButton from '../../../components/profile/SignOutButton';
import { usePayslips } from '../../../hooks/payslips';
import { useAccount, useIsHr } from '../../../hooks/session';
import { formatInstant, formatMonth } from '../../../utils/format';
import { payslipStatus } from '../../../utils/payText';
import { underHeadings } from '../../../utils/underHeadings';

const PayslipsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const payslips = usePayslips();
    const isHr = useIsHr();
    // This is a leaver's only screen.
    const forLeaver = useAccount().role === LEAVER && {
        header: <Callout message={t('payslips.list.leaver')} />,
        footer: (
            <ButtonRow>
                <Button
                    variant="secondary"
                    icon="shield-lock-outline"
                    label={t('payslips.list.security')}
                    onPress={() => navigation.navigate('Security')}
                />
                <SignOutButton />
            </ButtonRow>
        ),
    };
    return (
        <ListPage
            title={t('payslips.list.title')}
            query={payslips}
            items={underHeadings(payslips.data ?? [], ({ period }) => yearOf(period), String)}
            renderRow={(payslip) => (
                <ListRow
                    icon="file-document-outline"
                    title={formatMonth(payslip.period)}
                    {...(isLive(payslip) && payslip.correction === 0
                        ? {
                              subtitle: t('payslips.publishedOn', {
                                  date: formatInstant(payslip.publishedAt, 'medium'),
                              }),
                          }
                        : { below: <StatusLabel {...payslipStatus(payslip)} /> })}
                    onPress={() => navigation.navigate('Payslip', { id: payslip.id })}
                />
            )}
            empty={{
                icon: 'wallet-outline',
                title: t('common.nothingYet'),
                message: t('payslips.list.empty'),
                action: isHr && {
                    label: t('payslips.list.openPayroll'),
                    onPress: () => navigation.navigate('Payroll'),
                },
            }}
            {...forLeaver}
        />
    );
};

export default PayslipsScreen;
