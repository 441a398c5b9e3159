import { provoke } from '../../dev/stress/stoppedServer.mjs';

test('a fan-out, a payroll and an import finish after the server is killed, with nothing doubled', async () => {
    // More people than one batch of a fan-out holds. Only the import gets to attempt 4, its first invitations.
    const { figures, faults } = await provoke({ people: 260, kills: { 1: 'afterCommit', 4: 'afterCommit' } });
    expect(faults).toEqual([]);
    expect(figures).toMatchObject({
        fanOut: { afterCommit: 1 },
        payroll: { afterCommit: 1 },
        employeeImport: { afterCommit: 2 },
    });
}, 300_000);
