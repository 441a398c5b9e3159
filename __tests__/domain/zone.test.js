import { momentsIn } from '../../functions/lib/zone';

test.each([
    ['Europe/London', '2027-10-31 00:59', ['2027-10-30T23:59Z']],
    ['Europe/London', '2027-10-31 01:00', ['2027-10-31T00:00Z', '2027-10-31T01:00Z']],
    ['Europe/London', '2027-10-31 02:00', ['2027-10-31T02:00Z']],
    ['America/Los_Angeles', '2027-03-14 02:00', []],
    ['America/Los_Angeles', '2027-03-14 03:00', ['2027-03-14T10:00Z']],
    ['Pacific/Auckland', '2027-04-04 02:30', ['2027-04-03T13:30Z', '2027-04-03T14:30Z']],
    ['Australia/Lord_Howe', '2027-04-04 01:45', ['2027-04-03T14:45Z', '2027-04-03T15:15Z']],
    ['America/Santiago', '2025-04-05 23:30', ['2025-04-06T02:30Z', '2025-04-06T03:30Z']],
])('the clocks of %s show %s at %j', (timezone, shown, instants) => {
    expect(momentsIn(timezone, ...shown.split(' ')).map(({ at }) => at)).toEqual(instants.map(Date.parse));
});
