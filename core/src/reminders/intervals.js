import { addMonths, indiaDay } from '../dates/index.js';
import { onPresentMeter } from '../odometer/index.js';
import { isPaper } from './kinds.js';

// [months, kilometres]. These are starting points: the owner's manual has the last word.
const SERVICE_INTERVALS = {
  car: {
    oilChange: [12, 10_000],
    generalService: [12, 10_000],
    tyreRotation: [12, 10_000],
    brakePads: [24, 30_000],
    tyreChange: [60, 45_000],
    wheelAlignment: [12, 10_000],
    clutch: [null, 60_000],
    airFilter: [24, 20_000],
    coolant: [24, 40_000],
  },
  bike: {
    oilChange: [6, 3000],
    generalService: [6, 6000],
    brakePads: [18, 12_000],
    tyreChange: [48, 25_000],
    chain: [null, 500],
    clutch: [null, 25_000],
    airFilter: [18, 12_000],
    coolant: [24, 20_000],
  },
  autoRickshaw: {
    oilChange: [null, 5000],
    generalService: [null, 5000],
    tyreRotation: [null, 10_000],
    brakePads: [null, 15_000],
    tyreChange: [null, 30_000],
    clutch: [null, 30_000],
    airFilter: [null, 10_000],
  },
};
const BATTERY_MONTHS = 36;
const PAPER_MONTHS = {
  insurance: 12,
  puc: 12,
  registration: 60,
  fitness: 24,
  permit: 60,
  cngTest: 36,
  otherPaper: 12,
  licence: 120,
};

// BS-IV engines, whose PUC lasts a year, were sold everywhere from 2017.
const FIRST_YEARLY_PUC_YEAR = 2017;
const YEARLY_FITNESS_AGE = 8;

// A driving licence has no vehicle.
function paperMonths(type, vehicle, day) {
  const year = vehicle?.year;
  if (type === 'puc' && year && year < FIRST_YEARLY_PUC_YEAR) return 6;
  if (type === 'fitness' && year && Number(day.slice(0, 4)) - year >= YEARLY_FITNESS_AGE) return 12;
  return PAPER_MONTHS[type];
}

/** How often a job or a paper usually comes round. `day` is when a paper is renewed. */
export function suggestedInterval(type, vehicle, day) {
  if (isPaper(type)) return { everyMonths: paperMonths(type, vehicle, day), everyKm: null };
  if (type === 'battery') return { everyMonths: BATTERY_MONTHS, everyKm: null };
  const [everyMonths = null, everyKm = null] = SERVICE_INTERVALS[vehicle.type]?.[type] ?? [];
  return { everyMonths, everyKm };
}

/** The targets one interval on from a day and an odometer. With no `km` there is no distance to count from. */
export const targetsAfter = ({ date, km }, { everyMonths, everyKm }) => ({
  dueDate: everyMonths ? addMonths(date, everyMonths) : null,
  dueOdometerKm: everyKm && km != null ? km + everyKm : null,
});

export const hasTarget = ({ dueDate, dueOdometerKm }) => Boolean(dueDate) || dueOdometerKm != null;

/** The kilometres at which a service was done: the typed reading, or else what the app had worked out. */
export const serviceKm = (service) => service.odometerKm ?? service.estimatedKm ?? null;

/** A reminder's targets, on the present meter. One that counts from a `service` follows that service's date and km. */
export function targetsOf(reminder, service, meterChanges = []) {
  const counted = service ? targetsAfter({ date: service.date, km: serviceKm(service) }, reminder) : {};
  const dueDate = counted.dueDate ?? reminder.dueDate ?? null;
  const dueKm = counted.dueOdometerKm ?? reminder.dueOdometerKm ?? null;
  if (dueKm === null || !meterChanges.length) return { dueDate, dueOdometerKm: dueKm };

  const typedAt = reminder.retargetedAt ?? reminder.createdAt;
  const origin =
    counted.dueOdometerKm == null
      ? { km: dueKm, date: indiaDay(typedAt), typedAt }
      : { km: serviceKm(service), date: service.date, typedAt: service.createdAt };
  return { dueDate, dueOdometerKm: dueKm - origin.km + onPresentMeter(origin, meterChanges) };
}
