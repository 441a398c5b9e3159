// A step's `main` button and any `other`, under the failure of what was last tried.
import { Button, FailureNote } from '../../../components/kit';

const StepFooter = ({ flow, main, other }) => (
    <>
        <FailureNote failure={flow.failure} />
        <Button busy={flow.isBusy} {...main} />
        {other ? <Button compact variant="quiet" disabled={flow.isBusy} {...other} /> : null}
    </>
);

export default StepFooter;
