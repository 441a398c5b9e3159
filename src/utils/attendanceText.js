// Attendance in words. Times are those that the organization's clocks showed.
import { isRemoval } from '@staffroom/functions/domain/attendance/corrections';
import { wallClockOf } from '@staffroom/functions/domain/attendance/shifts';
import { t } from 'i18next';
import { formatDay, formatNumber, formatTime, unbroken } from './format';

/** A stamp that is not on the given `day` gets its weekday too. */
export const stampTime = (stamp, day) => {
    const time = unbroken(formatTime(stamp.at, stamp.utcOffset));
    const stampDay = wallClockOf(stamp).day;
    return day && day !== stampDay ? `${formatDay(stampDay, 'weekday')} ${time}` : time;
};

/** From the first clock-in of a day's shifts to their last clock-out. */
export const spanText = (shifts, day) => {
    const from = stampTime(shifts[0].in, day);
    const { out } = shifts.at(-1);
    return out ? `${from} – ${stampTime(out, day)}` : t('attendance.since', { time: from });
};

const distanceText = (metres) =>
    Math.round(metres) < 1000
        ? t('attendance.metres', { distance: Math.round(metres) })
        : t('attendance.kilometres', { distance: formatNumber(metres / 1000, { maximumFractionDigits: 1 }) });

// Rounded up, so that a fix that just fails the limit does not read as meeting it.
export const accuracyText = ({ accuracyM }) =>
    t('attendance.accuracy', { distance: distanceText(Math.ceil(accuracyM)) });

export const nearestSiteText = (nearest) =>
    nearest
        ? t('attendance.position.from', {
              distance: distanceText(nearest.distanceM),
              site: nearest.site.name,
          })
        : t('attendance.position.noSites');

export const changesText = (changes, day) => {
    if (isRemoval(changes)) {
        return t('attendance.removal.name');
    }
    if (changes.in && changes.out) {
        return spanText([changes], day);
    }
    const type = changes.in ? 'in' : 'out';
    return t(`attendance.correction.at.${type}`, { time: stampTime(changes[type], day) });
};

/** What a day is apart from its shifts: a holiday, leave, or nothing worth saying. */
export const occasionText = ({ holiday, leave }) =>
    holiday ?? (leave > 0 ? t(leave < 1 ? 'attendance.day.halfLeave' : 'attendance.day.leave') : null);
