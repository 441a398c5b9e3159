// The public holidays of the world's countries and regions, from date-holidays. A region's code is
// the library's country, state and district joined by dots, such as `GB.SCT`.
import { DAY, HOUR, addDays } from '../../domain/days.js';
import { noInput } from '../../domain/input.js';
import { LONGEST_HOLIDAY_NAME, holidaysIn, publicHolidaysInput } from '../../domain/leave/holidays.js';
import { found } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';

const LANGUAGE = 'en';

const loadLibrary = async () => (await import('date-holidays')).default;

const regionsOf = (Holidays) => {
    const index = new Holidays();
    index.setLanguages(LANGUAGE);
    const levels = [index.getCountries, index.getStates, index.getRegions];
    const within = (codes, names) =>
        Object.entries(levels[codes.length]?.call(index, ...codes, LANGUAGE) ?? {}).flatMap(
            ([code, name]) => [
                { code: [...codes, code].join('.'), name: [...names, name].join(', ') },
                ...within([...codes, code], [...names, name]),
            ],
        );
    return within([], []).sort((a, b) => a.name.localeCompare(b.name));
};

// Some holidays last several days, and an afternoon off is none. A day on which clocks change is an hour short.
const datesOf = ({ date, start, end }) =>
    Array.from({ length: Math.floor((end - start + HOUR) / DAY) }, (_, index) =>
        addDays(date.slice(0, 10), index),
    );

export const listHolidayRegions = {
    access: HR,
    input: noInput,
    transaction: false,
    run: async () => regionsOf(await loadLibrary()),
};

export const listPublicHolidays = {
    access: HR,
    input: publicHolidaysInput,
    transaction: false,
    run: async ({ input: { region, year } }) => {
        const Holidays = await loadLibrary();
        found(
            regionsOf(Holidays).find(({ code }) => code === region),
            'region',
        );
        const [country, state, district] = region.split('.');
        const library = new Holidays({ country, state, region: district }, { types: ['public'] });
        const days = library
            .getHolidays(year, LANGUAGE)
            .flatMap((holiday) =>
                datesOf(holiday).map((date) => [date, holiday.name.slice(0, LONGEST_HOLIDAY_NAME)]),
            );
        return holidaysIn(Object.fromEntries(days), year);
    },
};
