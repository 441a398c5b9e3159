// Says what a file should hold, and offers to finish an import that stopped.
import { MOST_BYTES, MOST_ROWS } from '@staffroom/functions/domain/imports/request';
import { useTranslation } from 'react-i18next';
import { Callout, ListRow, Page, Panel, Placeholder } from '../../../components/kit';
import { useLatestImport } from '../../../hooks/imports';
import StepFooter from './StepFooter';
import UnconfirmedInvitations from './UnconfirmedInvitations';

const PickStep = ({ flow, bar }) => {
    const { t } = useTranslation();
    const { kind } = flow;
    const job = useLatestImport(kind).data;
    const choose = { label: t('imports.pick.choose'), icon: 'file-outline', onPress: flow.pick };
    return (
        <Page {...bar} footer={<StepFooter flow={flow} main={choose} />}>
            {job?.remaining > 0 ? (
                <Callout
                    tone="warning"
                    title={t('imports.run.stopped', { fileName: job.fileName })}
                    message={t('imports.run.stoppedHint')}
                    action={{ label: t('imports.run.finish'), onPress: () => flow.finish(job) }}
                />
            ) : null}
            {job?.remaining === 0 ? <UnconfirmedInvitations people={job.unconfirmed} /> : null}
            <Placeholder
                icon="file-table-outline"
                title={t(`imports.${kind}.intro`)}
                message={t('imports.pick.limits', { rows: MOST_ROWS, megabytes: MOST_BYTES / 2 ** 20 })}
            />
            <Panel title={t('imports.pick.columns')} note={t(`imports.${kind}.note`)}>
                <ListRow lines={0} title={t('imports.pick.needed')} subtitle={t(`imports.${kind}.needed`)} />
                <ListRow
                    lines={0}
                    title={t('imports.pick.optional')}
                    subtitle={t(`imports.${kind}.optional`)}
                />
            </Panel>
        </Page>
    );
};

export default PickStep;
