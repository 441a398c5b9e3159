// A button that asks a `question`, a ConfirmSheet's props, before `onConfirm`. It can be drawn `as` a row or an icon.
// Where the action takes its own button off the screen, keep a ConfirmSheet further up instead.
import { useState } from 'react';
import Button from './Button';
import ConfirmSheet from './ConfirmSheet';

const ConfirmButton = ({ as: Control = Button, question, destructive, onConfirm, ...control }) => {
    const [isAsking, setIsAsking] = useState(false);
    return (
        <>
            <Control onPress={() => setIsAsking(true)} {...control} />
            <ConfirmSheet
                visible={isAsking}
                destructive={destructive}
                onConfirm={onConfirm}
                onClose={() => setIsAsking(false)}
                {...question}
            />
        </>
    );
};

export default ConfirmButton;
