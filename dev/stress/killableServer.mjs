// Starts the server as a child process, kills it part of the way through a call, and starts it again.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { GrpcStatus } from 'firebase-admin/firestore';

export const openKillableServer = () => {
    let child = null;

    const kill = async () => {
        if (child?.kill('SIGKILL')) {
            await once(child, 'exit');
        }
        child = null;
    };

    const send = async (request) => {
        child ??= fork('dev/stress/serverProcess.mjs', { execArgv: [], env: process.env });
        child.send(request);
        const [{ error, ...reply }] = await once(child, 'message');
        // A transaction that died with its server keeps its locks for up to a minute.
        if (error?.code === GrpcStatus.ABORTED) {
            return send(request);
        }
        return error ? Promise.reject(new Error(error.message)) : reply;
    };

    /**
     * `kills` maps the number of an attempt to `beforeCommit`, `afterCommit` or `beforeReply`. Gives `call`,
     * which tries until it has an answer, and `killed`, the moments at which the server has died.
     */
    const killedAt = (kills) => {
        const killed = [];
        let attempts = 0;
        const call = async (task, ...args) => {
            const moment = kills[attempts++];
            const { hasHalted, answer } = await send({ task, args, moment });
            if (!hasHalted) {
                return answer;
            }
            await kill();
            killed.push(moment);
            return call(task, ...args);
        };
        return { call, killed };
    };

    return { killedAt, close: kill };
};
