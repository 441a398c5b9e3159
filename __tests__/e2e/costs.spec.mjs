// The counts that decide speed and cost on Firestore. `npm run bench` has the timings.
import { randomUUID } from 'node:crypto';
import { performCall, prepareCall } from '../../dev/actions/index.mjs';
import { countCall } from '../../dev/bench/counts/call.mjs';
import { countOnScreen, watchTraffic } from '../../dev/bench/counts/screen.mjs';
import { addCrowd } from '../../dev/company/crowd.mjs';
import { followLink } from '../../dev/screenshots/tour.mjs';
import { button, expect, openTab, signIn, test, text } from './fixtures.mjs';

test('everyday actions keep to their round trips', async ({ team }) => {
    const clockIn = await prepareCall('recordClockEvent', team);
    const clockOut = { ...clockIn, input: { ...clockIn.input, id: randomUUID(), type: 'out' } };
    const ownPath = team.org.employee(clockIn.caller.id).path;
    for (const call of [clockIn, clockOut]) {
        const { roundTrips, written } = await countCall(call);
        expect(roundTrips).toBe(2);
        expect(written).toEqual(Array(3).fill(expect.stringContaining(ownPath)));
    }

    expect((await countCall(await prepareCall('sendMessage', team))).roundTrips).toBe(2);

    const application = await prepareCall('applyForLeave', team);
    expect((await countCall(application)).roundTrips).toBeLessThanOrEqual(3);
    const input = { id: (await performCall(application)).approvalId, status: 'approved' };
    const approval = { name: 'decideApproval', caller: team.manager, input };
    expect((await countCall(approval)).roundTrips).toBeLessThanOrEqual(3);
});

test('Home, a month of attendance and the directory keep to their reads', async ({ team, phone }) => {
    const page = await phone(null);
    const reads = async () => (await countOnScreen(page, { caller: team.employee, team })).reads;
    for (const name of Array(5).fill(['sendMessage', 'publishAnnouncement']).flat()) {
        await performCall(await prepareCall(name, team));
    }
    await signIn(page, team.employee);
    await watchTraffic(page);
    await page.reload();
    await button(page, 'Clock In').waitFor();
    const home = await reads();
    expect(home).toBeGreaterThan(10);
    expect(home).toBeLessThanOrEqual(25);

    await followLink(page, '/attendance');
    await reads();
    await button(page, 'Previous month').click();
    expect([1, 2, 3]).toContain(await reads());

    // The headcount, the departments and a shard for every 250 people, which makes 42 for 10,000.
    await addCrowd(team.org, 496);
    await openTab(page, 'Directory');
    await text(page, '500 people').waitFor();
    expect(await reads()).toBe(2 + 2);
});
