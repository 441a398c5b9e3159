// How many of a file's rows are new, changed and unchanged.
import { useTranslation } from 'react-i18next';
import { FigureStrip, Panel } from '../../../components/kit';
import { formatNumber } from '../../../utils/format';

export const OUTCOMES = ['new', 'changed', 'unchanged'];

const OutcomeCounts = ({ countOf }) => {
    const { t } = useTranslation();
    const figureOf = (outcome) => ({
        label: t(`imports.preview.${outcome}`),
        value: formatNumber(countOf(outcome)),
    });
    return (
        <Panel>
            <FigureStrip figures={OUTCOMES.map(figureOf)} />
        </Panel>
    );
};

export default OutcomeCounts;
