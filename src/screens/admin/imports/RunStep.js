// An import's progress, and then its result or the way to finish it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Callout, ListRow, Meter, Page, Panel, Placeholder, Text } from '../../../components/kit';
import { useLatestImport } from '../../../hooks/imports';
import { formatPercent } from '../../../utils/format';
import OutcomeCounts from './OutcomeCounts';
import StepFooter from './StepFooter';

const Finished = ({ kind, bar, job: { counts, extras, unsentCount, unconfirmed } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const sent = extras.invitationCount - unsentCount - unconfirmed.length;
    const goOn = () =>
        kind === 'payslips'
            ? navigation.popTo('Payroll', { period: extras.periods[0], list: 'drafts' })
            : navigation.popTo('Employees');
    return (
        <Page {...bar} footer={<Button label={t(`imports.${kind}.next`)} onPress={goOn} />}>
            <Placeholder
                icon="check"
                tone="success"
                title={t(`imports.${kind}.finished`)}
                message={sent > 0 ? t('imports.run.invited', { count: sent }) : null}
            />
            <OutcomeCounts countOf={(outcome) => counts[outcome]} />
            {unconfirmed.length > 0 ? (
                <Panel title={t('imports.run.unconfirmed')} note={t('imports.run.unconfirmedHint')}>
                    {unconfirmed.map(({ id, fullName }) => (
                        <ListRow
                            key={id}
                            title={fullName}
                            onPress={() => navigation.navigate('EmployeeDetail', { id })}
                        />
                    ))}
                </Panel>
            ) : null}
            {unsentCount > 0 ? (
                <Callout
                    tone="warning"
                    title={t('imports.run.unsent', { count: unsentCount })}
                    message={t('imports.run.unsentHint')}
                />
            ) : null}
        </Page>
    );
};

const RunStep = ({ flow, bar }) => {
    const { t } = useTranslation();
    const latest = useLatestImport(flow.kind).data;
    const job =
        latest?.importId === flow.job.importId && latest.remaining <= flow.job.remaining ? latest : flow.job;
    if (job.remaining === 0 && !flow.isBusy) {
        return <Finished kind={flow.kind} bar={bar} job={job} />;
    }
    const state = flow.isBusy ? 'working' : 'stopped';
    const fraction = 1 - job.remaining / job.batchCount;
    const footer = (
        <StepFooter
            flow={flow}
            main={{ label: t('imports.run.finish'), onPress: () => flow.finish(job) }}
            other={{ label: t('imports.pick.choose'), onPress: flow.pick }}
        />
    );
    return (
        <Page {...bar} footer={flow.isBusy ? null : footer}>
            <Panel padded>
                <Text variant="title">{t(`imports.run.${state}`, { fileName: job.fileName })}</Text>
                <Text variant="figure">{formatPercent(fraction)}</Text>
                <Meter label={t('imports.run.progress')} fraction={fraction} />
                <Text variant="detail">{t(`imports.run.${state}Hint`)}</Text>
            </Panel>
        </Page>
    );
};

export default RunStep;
