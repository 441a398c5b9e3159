// Lists what stands in a file's way, by row and column.
import { useTranslation } from 'react-i18next';
import { Callout, ListPage, ListRow } from '../../../components/kit';
import { refusalText } from '../../../i18n/refusalText';
import { joinFacts } from '../../../utils/format';
import { excerptQuery } from './excerptQuery';
import StepFooter from './StepFooter';

const ProblemsStep = ({ flow, bar }) => {
    const { t } = useTranslation();
    const { problems } = flow.preview;
    const cellNameOf = ({ row, column }) =>
        joinFacts(row ? t('imports.preview.row', { row }) : t('imports.pick.columns'), column);
    return (
        <ListPage
            {...bar}
            query={excerptQuery(problems, flow.recheck)}
            header={
                <Callout
                    tone="danger"
                    title={t('imports.preview.problems', { count: problems.count })}
                    message={t('imports.preview.problemsHint')}
                />
            }
            renderRow={(problem) => (
                <ListRow lines={0} title={cellNameOf(problem)} subtitle={refusalText(problem)} />
            )}
            footer={
                <StepFooter
                    flow={flow}
                    main={{ label: t('imports.pick.another'), onPress: flow.pick }}
                    other={{ label: t('imports.preview.back'), onPress: flow.backToColumns }}
                />
            }
        />
    );
};

export default ProblemsStep;
