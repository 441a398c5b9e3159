// Importing a file of employees or of payslips, one step at a time.
import { useTranslation } from 'react-i18next';
import PayShield from '../../../components/payslips/PayShield';
import { useImportFlow } from '../../../hooks/imports';
import MatchStep from './MatchStep';
import PickStep from './PickStep';
import PreviewStep from './PreviewStep';
import ProblemsStep from './ProblemsStep';
import RunStep from './RunStep';

const STEPS = {
    pick: PickStep,
    match: MatchStep,
    problems: ProblemsStep,
    preview: PreviewStep,
    run: RunStep,
};

const ImportFlow = ({ kind }) => {
    const { t } = useTranslation();
    const flow = useImportFlow(kind);
    const Step = STEPS[flow.step];
    const bar = { title: t(`imports.${kind}.title`), subtitle: flow.request?.file.name };
    const step = <Step flow={flow} bar={bar} />;
    return kind === 'payslips' ? <PayShield {...bar}>{step}</PayShield> : step;
};

const ImportScreen = ({ route: { params } }) => <ImportFlow key={params.kind} kind={params.kind} />;

export default ImportScreen;
