// What HR can do about an employee's access, given where they stand.
import { hasAccepted } from '@staffroom/functions/domain/people/employee';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow, Panel } from '../../../components/kit';
import ResetFactorRow from '../../../components/security/ResetFactorRow';
import { useAccessChange } from '../../../hooks/employees';
import { useAccount } from '../../../hooks/session';
import { useNow } from '../../../hooks/time';

const CHANGES = {
    resend: { action: 'resendInvitation', icon: 'email-sync-outline' },
    reinvite: { action: 'resendInvitation', icon: 'email-sync-outline' },
    enable: { action: 'enableEmployee', icon: 'account-check-outline' },
    disable: { action: 'disableEmployee', icon: 'account-cancel-outline', tone: 'danger' },
    withdraw: { action: 'disableEmployee', icon: 'email-remove-outline', tone: 'danger' },
    endPayslips: { action: 'disableEmployee', icon: 'account-cancel-outline', tone: 'danger' },
};

const ChangeSheet = ({ change, employee, onClose }) => {
    const { t } = useTranslation();
    const words = (part) =>
        t(`people.access.${change}.${part}`, { name: employee.fullName, email: employee.email });
    const { action, tone } = CHANGES[change];
    const { mutateAsync } = useAccessChange(action, words('done'));
    return (
        <ConfirmSheet
            destructive={tone === 'danger'}
            title={words('question')}
            message={words('message')}
            confirmLabel={words('label')}
            onConfirm={() => mutateAsync(employee.id)}
            onClose={onClose}
        />
    );
};

const AccessPanel = ({ employee, onLeave }) => {
    const { t } = useTranslation();
    const [asked, setAsked] = useState(null);
    const isMe = useAccount().employeeId === employee.id;
    const keepsPayslips = employee.payslipAccessUntil > useNow();
    const { status } = employee;
    const row = (change) => (
        <ListRow
            icon={CHANGES[change].icon}
            tone={CHANGES[change].tone}
            title={t(`people.access.${change}.label`)}
            chevron={false}
            onPress={() => setAsked(change)}
        />
    );
    return (
        <>
            <Panel title={t('people.access.title')}>
                {status === 'invited' ? row('resend') : null}
                {(status === 'active' && !isMe) || keepsPayslips ? row('reinvite') : null}
                {status === 'disabled' ? row('enable') : null}
                {hasAccepted(employee) && !isMe ? <ResetFactorRow employee={employee} /> : null}
                {employee.leftOn ? null : (
                    <ListRow icon="exit-run" title={t('people.leaver.title')} onPress={onLeave} />
                )}
                {status === 'invited' ? row('withdraw') : null}
                {status === 'active' ? row('disable') : null}
                {keepsPayslips ? row('endPayslips') : null}
            </Panel>
            {asked ? <ChangeSheet change={asked} employee={employee} onClose={() => setAsked(null)} /> : null}
        </>
    );
};

export default AccessPanel;
