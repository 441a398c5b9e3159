// Shows what a sound file would add and change, and takes the confirmation.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout, ChipBar, ListPage, ListRow, Portrait } from '../../../components/kit';
import { joinFacts } from '../../../utils/format';
import Consequences from './Consequences';
import { listOf } from './listOf';
import OutcomeCounts, { OUTCOMES } from './OutcomeCounts';
import StepFooter from './StepFooter';

const PreviewStep = ({ flow, bar }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { kind, preview } = flow;
    const present = OUTCOMES.filter((outcome) => preview[outcome].count > 0);
    const [chosen, setChosen] = useState(null);
    const shown = present.includes(chosen) ? chosen : present[0];
    const count = preview.new.count + preview.changed.count || preview.extras.invitationCount;

    const factsOf = ({ row, fields = [], leaveTypes = [], corrects }) =>
        joinFacts(
            t('imports.preview.row', { row }),
            [...fields.map((field) => t(`imports.roles.${field.replace(/Id$/, '')}`)), ...leaveTypes].join(
                ', ',
            ),
            corrects && t('imports.preview.correction'),
        );
    const header = (
        <>
            <OutcomeCounts countOf={(outcome) => preview[outcome].count} />
            {count ? (
                <Consequences {...preview.extras} />
            ) : (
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
            query={listOf(preview[shown], flow.recheck)}
            header={header}
            renderRow={(entry) => (
                <ListRow
                    leading={<Portrait name={entry.fullName} />}
                    title={entry.fullName}
                    subtitle={factsOf(entry)}
                />
            )}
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
