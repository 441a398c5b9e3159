// After a lost reply a form is still open, and sends the same id again, as it was or edited.
import { performCall, prepareCall } from '../../dev/actions/index.mjs';
import { createTeam, newEmail } from '../../dev/company/index.mjs';

let team;

beforeEach(async () => {
    team = await createTeam();
});

const EDITS = {
    addEmployee: () => [{ email: newEmail() }, { role: 'hr_admin' }, { workWeek: [6] }],
    publishAnnouncement: () => [{ body: 'Meet at the gate.' }, { audienceDepartmentIds: ['lab'] }],
    createChatGroup: () => [{ title: 'Night rota' }, { memberIds: [team.hr.id] }],
    addBanner: ({ active }) => [{ caption: 'Open day' }, { active: !active }],
    markLeaver: ({ keepsPayslips }) => [
        { leftOn: '2020-02-29' },
        { keepsPayslips: !keepsPayslips },
        { successorId: team.hr.id },
    ],
};

test.each(Object.entries(EDITS))(
    '%s takes a repeat, and never calls an edit saved',
    async (name, editsOf) => {
        const call = await prepareCall(name, team);
        await performCall(call);
        for (const edit of editsOf(call.input)) {
            await expect(performCall({ ...call, input: { ...call.input, ...edit } })).rejects.toMatchObject({
                code: 'alreadySaved',
            });
        }
        await performCall(call);
    },
);
