import { DAY_MS, daysBetween, HOUR_MS, localDay, MINUTE_MS, weekdayOf } from '@pahiya/core/dates';
import { fuelUnitOf } from '@pahiya/core/fuel';
import { readAmount, readNumber } from '@pahiya/core/input';
import { formatInr, formatNumber } from '@pahiya/core/money';
import { KM_PER_MILE } from '@pahiya/core/odometer';

const MISSING = '—';

// A field's digits are not grouped, since one backspace would leave "96,000" as "96,00".
const bare = (figure) => figure.replace(/[₹,]/g, '');

/** How a form shows a stored number and reads it back. `scale` is stored units for each typed one. */
function numberInput(decimals, { scale = 1, tidy = (value) => value, read = readNumber } = {}) {
  return {
    show: (value) => bare(formatNumber(value / scale, decimals)),
    read(text) {
      const result = read(text);
      return result.problem ? result : { value: tidy(result.value * scale) };
    },
  };
}

/** Every figure and date that the app shows, in the owner's language and units. Stored values are never converted. */
export function createFormat({ t, inMiles, uses24HourClock, today }) {
  const scale = inMiles ? KM_PER_MILE : 1;
  const distanceUnit = t(inMiles ? 'units.mi' : 'units.km');
  const fuelUnit = (fuelType) => t(`units.${fuelUnitOf(fuelType)}`);
  const mileageUnit = (fuelType) => `${distanceUnit}/${fuelUnit(fuelType)}`;
  const distanceValue = (km, decimals = km / scale < 100 ? 1 : 0) => formatNumber(km / scale, decimals);
  const nameIn = (list, index) => t(`calendar.${list}`).split(' ')[index];
  const shortMonth = (month) => nameIn('shortMonths', month.slice(5, 7) - 1);
  const monthName = (month) => nameIn('months', month.slice(5, 7) - 1);
  const weekday = (index) => nameIn('weekdays', index);
  const dayAndMonth = (day) => `${Number(day.slice(8))} ${shortMonth(day)}`;
  const fullDate = (day) => `${dayAndMonth(day)} ${day.slice(0, 4)}`;
  const date = (day) => (day.slice(0, 4) === today.slice(0, 4) ? dayAndMonth(day) : fullDate(day));

  return {
    number: formatNumber,
    inr: (rupees) => (rupees == null ? MISSING : formatInr(rupees)),
    kmPerUnit: scale,
    distanceUnit,
    distanceValue,
    distance: (km, decimals) => `${distanceValue(km, decimals)} ${distanceUnit}`,
    fuelUnit,
    quantity: (value, fuelType) => (value == null ? MISSING : `${formatNumber(value, 2)} ${fuelUnit(fuelType)}`),
    mileageUnit,
    mileage: (value, fuelType) => (value == null ? MISSING : `${distanceValue(value, 1)} ${mileageUnit(fuelType)}`),

    shortMonth,
    monthName,
    month: (month) => `${monthName(month)} ${month.slice(0, 4)}`,
    date,
    fullDate,
    dayAndMonth,
    weekday,
    weekdayOf: (day) => nameIn('chartWeekdays', weekdayOf(day)),
    weekdayDate: (day) => `${weekday(weekdayOf(day))} ${date(day)}`,
    /** Today, Yesterday, Tomorrow, or the date. */
    day(day) {
      const word = ['yesterday', 'today', 'tomorrow'][daysBetween(today, day) + 1];
      return word ? t(`calendar.${word}`) : date(day);
    },
    time(moment) {
      const [hours, minutes] = [new Date(moment).getHours(), String(new Date(moment).getMinutes()).padStart(2, '0')];
      if (uses24HourClock) return `${hours}:${minutes}`;
      return t(hours < 12 ? 'calendar.am' : 'calendar.pm', { time: `${hours % 12 || 12}:${minutes}` });
    },
    duration(seconds) {
      const minutes = Math.round(seconds / 60);
      if (minutes < 60) return t('calendar.minutes', { minutes });
      return t('calendar.hours', { hours: Math.floor(minutes / 60), minutes: String(minutes % 60).padStart(2, '0') });
    },
    ago(moment) {
      const ms = Date.now() - new Date(moment);
      if (ms < MINUTE_MS) return t('ago.now');
      if (ms < HOUR_MS) return t('ago.minutes', { count: Math.floor(ms / MINUTE_MS) });
      if (ms < DAY_MS) return t('ago.hours', { count: Math.floor(ms / HOUR_MS) });
      return ms < 7 * DAY_MS ? t('ago.days', { count: Math.floor(ms / DAY_MS) }) : date(localDay(moment));
    },

    inputs: {
      amount: { show: (rupees) => bare(formatInr(rupees)), read: readAmount },
      number: numberInput(2),
      whole: { show: String, read: readNumber },
      odometer: numberInput(0, { scale, tidy: Math.round }),
      distance: numberInput(2, { scale }),
      mileage: numberInput(2, { scale }),
    },
  };
}
