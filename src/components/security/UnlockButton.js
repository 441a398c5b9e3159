// The button for an `action` that begins with the device lock, under its failure if it had one.
import { Button, FailureNote } from '../kit';

const UnlockButton = ({ action, ...props }) => (
    <>
        <FailureNote failure={action.error} />
        <Button icon="fingerprint" busy={action.isPending} onPress={action.mutate} {...props} />
    </>
);

export default UnlockButton;
