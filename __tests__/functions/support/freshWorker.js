// Importing this gives a test file one `team` with a site, and each of its tests a new `worker`.
import { createTeamWithSite } from './attendanceTeam';

export let team;
export let worker;

beforeAll(async () => {
    team = await createTeamWithSite();
});

beforeEach(async () => {
    worker = await team.addWorker();
});
