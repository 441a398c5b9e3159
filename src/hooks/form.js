// A form that checks its values with the server's own schema, and shows each refusal beside its field.
import { checkInput } from '@staffroom/functions/domain/input';
import { useEffect, useRef, useState } from 'react';
import { set, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { refusalText } from '../i18n/refusalText';
import { isSame } from '../utils/isSame';
import { useAction } from './data';

// A save sends every field, and would put back whatever someone else has changed since the form opened.
const useFollowDefaults = (form, latest) =>
    useEffect(() => {
        for (const [name, defaultValue] of Object.entries(latest)) {
            const opened = form.formState.defaultValues[name];
            if (!isSame(defaultValue, opened) && isSame(form.getValues(name), opened)) {
                form.resetField(name, { defaultValue });
            }
        }
    });

/**
 * Gives react-hook-form's methods with `submit`, `isSaving` and `failure`, for `FormPage` and the `Form…`
 * fields. `send` gets the schema's output; `success` and `outdates` are as in `useAction`. With `isLive`,
 * `defaults` come from a live record, and the fields that have not been edited follow it.
 */
export const useActionForm = ({ schema, defaults, isLive, send, onDone, ...effects }) => {
    const action = useAction(send, effects);
    const [shownFields] = useState(() => new Set());
    const [failure, setFailure] = useState(null);
    const savedValues = useRef(null);
    const isSending = useRef(false);

    const form = useForm({
        defaultValues: defaults,
        resolver: (values) => {
            const { value, problems } = checkInput(schema, values);
            const errors = {};
            for (const problem of problems.reverse()) {
                set(errors, problem.field ?? 'form', { type: problem.code, message: refusalText(problem) });
            }
            return { values: problems.length > 0 ? {} : value, errors };
        },
    });
    useFollowDefaults(form, isLive ? defaults : {});

    const save = async (values) => {
        let answer;
        try {
            answer = await action.mutateAsync(values);
        } catch (refusal) {
            if (shownFields.has(refusal.field)) {
                form.setError(refusal.field, { message: refusalText(refusal) }, { shouldFocus: true });
            } else {
                // A small phone has no room for both the keyboard and the note.
                Keyboard.dismiss();
                setFailure(refusal);
            }
            return;
        }
        savedValues.current = JSON.stringify(form.getValues());
        onDone?.(answer);
    };

    const showHiddenProblem = () =>
        setFailure(
            checkInput(schema, form.getValues()).problems.find(({ field }) => !shownFields.has(field)),
        );

    const submit = async () => {
        if (isSending.current) {
            return;
        }
        isSending.current = true;
        setFailure(null);
        try {
            await form.handleSubmit(save, showHiddenProblem)();
        } finally {
            isSending.current = false;
        }
    };

    const wasSaved = () => savedValues.current === JSON.stringify(form.getValues());

    return { ...form, submit, isSaving: action.isPending, failure, shownFields, wasSaved };
};
