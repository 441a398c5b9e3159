// Shows what a sound file would add and change, and takes the confirmation.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, ChipBar, ListPage } from '../../../components/kit';
import Consequences from './Consequences';
import EntryRow from './EntryRow';
import { excerptQuery } from './excerptQuery';
import OutcomeCounts, { OUTCOMES } from './OutcomeCounts';
import StepFooter from './StepFooter';

const PreviewStep = ({ flow, bar }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { kind, preview } = flow;
    const present = OUTCOMES.filter((outcome) => preview[outcome].count > 0);
    const [chosen, setChosen] = useState(null);
    const shown = present.includes(chosen) ? chosen : present[0];
    const { invitationCount, skippedCount } = preview.extras;
    const count = preview.new.count + preview.changed.count || invitationCount;
    usePreventRemove(count > 0 && !flow.isBusy, flow.backToColumns);

    const header = (
        <>
            <OutcomeCounts countOf={(outcome) => preview[outcome].count} />
            {skippedCount ? (
                <Callout
                    tone="warning"
                    title={t('imports.preview.skipped', { count: skippedCount })}
                    message={t('imports.preview.skippedHint')}
                />
            ) : null}
            {count ? <Consequences {...preview.extras} /> : null}
            {count || skippedCount ? null : (
                <Callout tone="success" message={t('imports.preview.nothingNew')} />
            )}
            {present.length > 1 ? (
                <ChipBar
                    label={t('imports.preview.outcomes')}
                    options={present.map((value) => ({ value, label: t(`imports.preview.${value}`) }))}
                    value={shown}
                    onChange={setChosen}
                />
            ) : null}
        </>
    );
    const main = count
        ? { label: t(`imports.${kind}.confirm`, { count }), onPress: flow.confirm }
        : { label: t('common.done'), onPress: navigation.goBack };
    return (
        <ListPage
            {...bar}
            query={excerptQuery(preview[shown], flow.recheck)}
            header={header}
            renderRow={(entry) => <EntryRow {...entry} />}
            footer={
                <StepFooter
                    flow={flow}
                    main={main}
                    other={{ label: t('imports.preview.back'), onPress: flow.backToColumns }}
                />
            }
        />
    );
};

export default PreviewStep;
