import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { DAY, HOUR, MINUTE } from '../../domain/durations.js';

// The phone's own choice of a 12- or 24-hour clock.
const CLOCK = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const AGE_UNITS = [[DAY, 'd'], [HOUR, 'h'], [MINUTE, 'min']];

const nearDay = (time, now) => NEAR_DAYS[differenceInCalendarDays(time, now)];

const farDay = (time, now) => format(time, isSameYear(time, now) ? 'd MMMM' : 'd MMMM yyyy');

export const clockTime = (time) => CLOCK.format(time);

export const dayName = (time, now) => nearDay(time, now) ?? farDay(time, now);

// For the middle of a sentence: "tomorrow, 05:12".
export const dayAndTime = (time, now) => (
  `${nearDay(time, now)?.toLowerCase() ?? farDay(time, now)}, ${clockTime(time)}`
);

export const ageOf = (time, now) => {
  const [length, unit] = AGE_UNITS.find(([ms]) => now - time >= ms) ?? [];
  return unit ? `${Math.floor((now - time) / length)} ${unit}` : 'now';
};

// A `YYYY-MM-DD` day is read as a day on the phone's own calendar, so it is the same date in every time zone.
export const longDate = (day) => format(parseISO(day), 'd MMMM yyyy');

export const shortDate = (day) => format(parseISO(day), 'd MMM yyyy');

export const isUnaired = ({ airDate }, now) => Boolean(airDate) && parseISO(airDate) > now;
