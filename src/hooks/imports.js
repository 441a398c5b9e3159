// The steps of an import: `pick` a file, `match` its columns, see its `problems` or its `preview`, and `run` it.
import { unanswered } from '@staffroom/functions/domain/imports/request';
import { latestImport } from '@staffroom/functions/domain/sources/imports';
import { useState } from 'react';
import { act } from '../services/action.service';
import { PATIENT, actUntilDone } from '../services/batches.service';
import { pickAndPreview, previewImport } from '../services/imports.service';
import { useAction, useLive } from './data';

export const useLatestImport = (kind) => useLive(latestImport, { kind });

const stepFor = ({ preview, request }) => {
    if (unanswered(preview.questions, request.answers).length > 0) {
        return 'match';
    }
    return preview.isSound ? 'preview' : 'problems';
};

export const useImportFlow = (kind) => {
    const [state, setState] = useState({ step: 'pick' });
    const { request, isEdited } = state;
    // One thing happens at a time, so all steps share one busy state and one failure.
    const work = useAction((task) => task());
    const asWork = (task) => (input) => work.mutate(() => task(input));

    const run = async (job) => {
        setState({ step: 'run', job });
        await actUntilDone('continueImport', { kind, id: job.importId });
        setState({ step: 'run', job, isDone: true });
    };

    const show = (checked) => setState({ ...checked, step: stepFor(checked) });
    const recheck = async () => show(await previewImport(request));

    const pick = async () => {
        const picked = await pickAndPreview(kind, state);
        if (picked) {
            setState({ ...picked, step: 'match' });
        }
    };

    return {
        ...state,
        kind,
        isBusy: work.isPending,
        failure: work.error,
        pick: asWork(pick),
        edit: (change) => setState({ ...state, request: { ...request, ...change }, isEdited: true }),
        review: asWork(() => (isEdited ? recheck() : show(state))),
        recheck: asWork(recheck),
        backToColumns: asWork(() => setState({ ...state, step: 'match', isEdited: true })),
        confirm: asWork(async () => run(await act('startImport', request, PATIENT))),
        finish: asWork(run),
    };
};
