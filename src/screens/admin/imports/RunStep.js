// An import's progress, and then its result or the way to finish it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Meter, Page, Panel, Placeholder, Text } from '../../../components/kit';
import { useLatestImport } from '../../../hooks/imports';
import { formatPercent } from '../../../utils/format';
import OutcomeCounts from './OutcomeCounts';
import StepFooter from './StepFooter';
import UnconfirmedInvitations from './UnconfirmedInvitations';

const Finished = ({ kind, bar, job: { counts, extras, sentCount, unsentCount, unconfirmed } }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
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
                message={sentCount > 0 ? t('imports.run.invited', { count: sentCount }) : null}
            />
            <OutcomeCounts countOf={(outcome) => counts[outcome]} />
            {unsentCount > 0 ? (
                <Callout
                    tone="warning"
                    title={t('imports.run.unsent', { count: unsentCount })}
                    message={t('imports.run.unsentHint')}
                />
            ) : null}
            <UnconfirmedInvitations people={unconfirmed} />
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
    // The last call's answer can arrive before the progress that it stored.
    const isWorking = flow.isBusy || flow.isDone;
    const state = isWorking ? 'working' : 'stopped';
    const fraction = 1 - job.remaining / job.batchCount;
    const footer = (
        <StepFooter
            flow={flow}
            main={{ label: t('imports.run.finish'), onPress: () => flow.finish(job) }}
            other={{ label: t('imports.pick.choose'), onPress: flow.pick }}
        />
    );
    return (
        <Page {...bar} footer={isWorking ? null : footer}>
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
