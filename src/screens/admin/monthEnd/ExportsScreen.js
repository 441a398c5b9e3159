// The files that HR can take away.
import { yearOf } from '@staffroom/functions/domain/days';
import { useTranslation } from 'react-i18next';
import {
    Callout,
    FailureNote,
    Icon,
    ListRow,
    MonthStepper,
    Page,
    Panel,
    Spinner,
} from '../../../components/kit';
import { useExport } from '../../../hooks/exports';
import { useOrganization } from '../../../hooks/session';
import { useRouteMonth } from './useRouteMonth';

const ICONS = {
    payroll: 'wallet-outline',
    attendance: 'clock-outline',
    balances: 'calendar-heart-outline',
    employees: 'account-multiple-outline',
};

const ExportsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const stepper = useRouteMonth();
    const period = { month: stepper.month, year: yearOf(stepper.month) };
    const isOpen = useOrganization().data?.closedMonths.includes(period.month) === false;
    const { mutate, variables, isPending, error, rowCount } = useExport();

    return (
        <Page
            title={t('monthEnd.exports.title')}
            toolbar={<MonthStepper {...stepper} />}
            footer={error ? <FailureNote failure={error} onRetry={() => mutate(variables)} /> : null}
        >
            {isOpen ? <Callout message={t('monthEnd.exports.stillOpen', period)} /> : null}
            <Panel note={t('monthEnd.exports.note')}>
                {Object.entries(ICONS).map(([kind, icon]) => {
                    const isRunning = isPending && variables.kind === kind;
                    const subtitle = isRunning ? 'progress' : `${kind}.hint`;
                    return (
                        <ListRow
                            key={kind}
                            icon={icon}
                            title={t(`monthEnd.exports.${kind}.title`, period)}
                            subtitle={t(`monthEnd.exports.${subtitle}`, { count: rowCount })}
                            lines={3}
                            trailing={isRunning ? <Spinner /> : <Icon name="tray-arrow-down" tone="accent" />}
                            chevron={false}
                            disabled={isPending}
                            onPress={() => mutate({ kind, ...period })}
                        />
                    );
                })}
            </Panel>
            <Panel>
                <ListRow
                    icon="history"
                    title={t('audit.title')}
                    subtitle={t('monthEnd.exports.audit.hint')}
                    onPress={() => navigation.navigate('AuditLog')}
                />
            </Panel>
        </Page>
    );
};

export default ExportsScreen;
