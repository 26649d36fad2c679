import { jobsOf } from '../maintenance/index.js';

const ABBREVIATIONS = /\b(cng|lpg|puc|emi)\b/gi;

/** An enum value as a spreadsheet shows it: 'oilChange' is "Oil change". */
const spelled = (value) =>
  value
    ?.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/^./, (letter) => letter.toUpperCase())
    .replace(ABBREVIATIONS, (word) => word.toUpperCase());

const yesOrNo = (value) => (value ? 'Yes' : 'No');
const ifFuel = (value, { category }) => (category === 'fuel' ? yesOrNo(value) : null);

function sheet(type, columns) {
  const entries = Object.entries(columns);
  return {
    type,
    names: Object.fromEntries(entries.map(([field, [title]]) => [field, [title]])),
    header: entries.map(([, [title]]) => title),
    rowOf: (record) => entries.map(([field, [, show]]) => (show ? show(record[field], record) : record[field])),
  };
}

const dated = { date: ['Date'], vehicle: ['Vehicle'] };

export const exportFileName = (day) => `pahiya-${day}.zip`;

/** The CSVs of an export, by name: `{ type, header, rowOf(record) }`. A record comes with its `vehicle`'s name. */
export const OWN_SHEETS = {
  expenses: sheet('expense', {
    ...dated,
    category: ['Category', spelled],
    amountInr: ['Amount (INR)'],
    odometerKm: ['Odometer (km)'],
    fuelType: ['Fuel', spelled],
    quantity: ['Quantity (L or kg or kWh)'],
    fullTank: ['Full tank', ifFuel],
    missedFill: ['Missed a fill', ifFuel],
    isEstimate: ['Trip estimate', ifFuel],
    note: ['Note'],
    chargePlace: ['Charged at', spelled],
  }),
  services: sheet('maintenanceEvent', {
    ...dated,
    jobs: ['Work done', (_, service) => jobsOf(service).map(spelled).join(' + ')],
    costInr: ['Cost (INR)'],
    expenseId: ['Logged as expense', yesOrNo],
    odometerKm: ['Odometer (km)'],
    workshop: ['Workshop'],
    notes: ['Notes'],
    title: ['Other work'],
  }),
  earnings: sheet('earning', { ...dated, amountInr: ['Earnings (INR)'], paidBy: ['Paid by'], note: ['Note'] }),
  'emi-and-rent': sheet('fixedPayment', {
    ...dated,
    category: ['Category', spelled],
    amountInr: ['Amount (INR)'],
    note: ['Note'],
  }),
  'repeating-costs': sheet('repeatingCost', {
    vehicle: ['Vehicle'],
    category: ['Category', spelled],
    amountInr: ['First amount (INR)'],
    every: ['Every', spelled],
    startsOn: ['From'],
    endsOn: ['Until'],
    count: ['Payments in all'],
    note: ['Note'],
  }),
  prices: sheet('ownership', {
    vehicle: ['Vehicle'],
    boughtOn: ['Bought on'],
    purchaseInr: ['Purchase price (INR)'],
    valueInr: ['Present value (INR)'],
    saleInr: ['Sale price (INR)'],
  }),
  trips: sheet('trip', {
    ...dated,
    title: ['Title'],
    status: ['Status', spelled],
    distanceKm: ['Distance (km)'],
    movingSeconds: ['Moving time (minutes)', (seconds) => Math.round(seconds / 60)],
    fuelUsed: ['Estimated fuel (L or kg or kWh)'],
    estCostInr: ['Estimated cost (INR)'],
    notes: ['Notes'],
  }),
  reminders: sheet('reminder', {
    vehicle: ['Vehicle'],
    type: ['Reminder', spelled],
    title: ['Title'],
    status: ['Status', spelled],
    dueDate: ['Due date'],
    dueOdometerKm: ['Due at (km)'],
    everyMonths: ['Months between'],
    everyKm: ['Km between'],
  }),
  'build-log': sheet('buildEntry', {
    ...dated,
    title: ['Title'],
    part: ['Part'],
    costInr: ['Cost (INR)'],
    notes: ['Notes'],
  }),
  vehicles: sheet('vehicle', {
    type: ['Type', spelled],
    make: ['Make'],
    model: ['Model'],
    variant: ['Variant'],
    plate: ['Plate'],
    year: ['Year'],
    fuelType: ['Fuel', spelled],
    odometerKm: ['Odometer (km)'],
    mileageKmpl: ['Mileage (km per L or kg or kWh)'],
    bhp: ['Power (bhp)'],
    torqueNm: ['Torque (Nm)'],
    soldOn: ['Sold on'],
  }),
};
