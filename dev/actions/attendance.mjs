// Valid calls of attendance's actions.
import { randomUUID } from 'node:crypto';
import { addDays } from '../../functions/domain/days.js';
import { addReport, byHr, byNewcomer, create, privately, today, unique } from './setUp.mjs';

const PLACE = { lat: 51.45, lng: -2.6 };

const site = () => ({ name: unique('Depot'), ...PLACE, radiusM: 100 });

const missedShift = () => {
    const day = addDays(today(), -2);
    return {
        day,
        inTime: '09:00',
        outDay: day,
        outTime: '17:00',
        removes: false,
        reason: 'My phone was flat',
    };
};

export const recordClockEvent = byNewcomer(() => ({
    id: randomUUID(),
    type: 'in',
    fix: { ...PLACE, accuracyM: 10, ageMs: 2000, mocked: false },
    note: 'At the depot',
}));

export const requestCorrection = byNewcomer(() => ({ id: randomUUID(), ...missedShift() }));

export const withdrawCorrection = privately(
    byNewcomer(async (person) => ({ id: await create(person, 'requestCorrection', missedShift()) })),
);

export const correctAttendance = byHr(async (company) => ({
    id: randomUUID(),
    employeeId: (await addReport(company)).id,
    ...missedShift(),
}));

export const saveSite = byHr(() => ({ id: 'trial-site', ...site() }));

export const deleteSite = byHr(async ({ hr }) => ({ id: await create(hr, 'saveSite', site()) }));
