// Any record, and any one of its fields, in its owner's words.
import { localDay } from '@pahiya/core/dates';
import { RECORD_TYPES } from '@pahiya/core/records';
import { formatPlate, vehicleName } from '@pahiya/core/vehicles';
import { paidByName } from '../earnings/paidBy';
import tripTitle from '../trips/tripTitle';

/** `find(type, id)` gives the records that this one names. */
export function createRecordWords({ t, format, find }) {
  const typeName = (type) => t([`sync:records.${type}`, 'sync:records.other']);
  const job = (type) => t([`service:types.${type}`, 'service:types.other']);
  const category = (name) => t([`expenses:categories.${name}`, 'expenses:categories.other']);
  const odometer = (km) => format.distance(km, 0);
  const dateAndTime = (moment) => `${format.date(localDay(moment))}, ${format.time(moment)}`;

  const NAMES = {
    vehicle: vehicleName,
    trip: (trip) => tripTitle(t, trip, find('vehicle', trip.vehicleId)),
    tripBill: (bill) => t(`trips:bills.categories.${bill.category}`),
    expense: (expense) => category(expense.category),
    fixedPayment: (payment) => category(payment.category),
    repeatingCost: (cost) => category(cost.category),
    paymentChange: ({ repeatingCostId }) => name('repeatingCost', repeatingCostId),
    maintenanceEvent: ({ title, type, otherTypes = [] }) => title ?? [type, ...otherTypes].map(job).join(', '),
    reminder: ({ title, type }) => title ?? job(type),
    paper: ({ title, type }) => title ?? job(type),
    reading: ({ odometerKm }) => odometer(odometerKm),
  };
  const ownName = (type, record) => record && (NAMES[type]?.(record) ?? record.title ?? record.name);
  const name = (type, id) => ownName(type, find(type, id)) ?? typeName(type);

  // By `type.field`, or by the field alone where it means the same on every type.
  const VALUES = {
    amountInr: format.inr,
    costInr: format.inr,
    purchaseInr: format.inr,
    valueInr: format.inr,
    saleInr: format.inr,
    pricePerUnit: format.inr,
    fuelPricePerUnit: format.inr,
    date: format.fullDate,
    dueDate: format.fullDate,
    boughtOn: format.fullDate,
    soldOn: format.fullDate,
    startsOn: format.fullDate,
    endsOn: format.fullDate,
    startedAt: dateAndTime,
    endedAt: dateAndTime,
    reachedAt: dateAndTime,
    odometerAt: dateAndTime,
    odometerKm: odometer,
    oldMeterKm: odometer,
    dueOdometerKm: odometer,
    everyKm: odometer,
    distanceKm: (km) => format.distance(km),
    movingSeconds: format.duration,
    everyMonths: (count) => t('service:span.months', { count }),
    quantity: (quantity, { fuelType }) => format.quantity(quantity, fuelType),
    'freeCharge.quantity': (quantity) => format.quantity(quantity, 'electric'),
    mileageKmpl: (mileage, { fuelType }) => format.mileage(mileage, fuelType),
    fuelType: (fuel) => t(`fuelTypes.${fuel}`),
    chargePlace: (place) => t(`sync:chargePlaces.${place}`),
    paidBy: (paidBy) => paidByName(t, paidBy),
    every: (unit) => t(`repeatingCosts:every.${unit}`),
    weekdays: (days) => days.map(format.weekday).join(', '),
    'paymentChange.kind': (kind) => t(`repeatingCosts:changed.${kind}`),
    plate: formatPlate,
    type: job,
    otherTypes: (types) => types.map(job).join(', '),
    'vehicle.type': (type) => t(`vehicleTypes.${type}`),
    category,
    'savedPlace.category': (kind) => t(`trips:places.categories.${kind}`),
    'tripBill.category': (kind) => t(`trips:bills.categories.${kind}`),
    photoIds: (ids) => t('sync:values.photos', { count: ids.length }),
  };

  function value(type, field, record) {
    const stored = record[field];
    const { links, publicFlag } = RECORD_TYPES[type];
    if (stored == null || stored.length === 0) return t('sync:values.none');
    if (field === publicFlag) return t(stored ? 'sync:values.public' : 'sync:values.private');
    if (typeof stored === 'boolean') return t(stored ? 'sync:values.yes' : 'sync:values.no');
    const words = VALUES[`${type}.${field}`] ?? VALUES[field];
    if (words) return words(stored, record);
    const link = links.find((one) => one.field === field);
    return link ? name(link.to, stored) : String(stored);
  }

  function details(type, record) {
    const amount = record.amountInr ?? record.costInr;
    const distance = record.distanceKm && format.distance(record.distanceKm);
    return [
      ownName(type, record),
      record.note,
      amount && format.inr(amount),
      distance,
      record.date && format.date(record.date),
    ];
  }
  const dotted = (parts) => parts.filter(Boolean).join(' · ');

  return {
    typeName,
    name,
    value,

    /** Such as "Toll · ₹900 · 8 Jan". */
    brief: (type, id) => (find(type, id) && dotted(details(type, find(type, id)))) || typeName(type),

    /** The same with its vehicle, or nothing for a record that this device never knew. */
    summary(type, id) {
      const record = find(type, id);
      if (!record) return '';
      const vehicle = find('vehicle', record.vehicleId ?? find('trip', record.tripId)?.vehicleId);
      return dotted([...details(type, record), vehicle && vehicleName(vehicle)]);
    },

    /** Whether a field is one that an owner would know, unlike a trip's packed route. */
    hasLabel: (field) => t([`sync:fields.${field}`, 'sync:fields.other']) !== t('sync:fields.other'),

    /** Such as "Variant: ZXi". */
    field: (type, field, record) =>
      `${t([`sync:fields.${field}`, 'sync:fields.other'])}: ${value(type, field, record)}`,
  };
}
