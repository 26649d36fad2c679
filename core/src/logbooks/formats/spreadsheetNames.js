// What people call their columns. A pattern is matched against a name in lower case, without spaces or punctuation.

const FUEL = '(fuel|petrol|diesel|cng|lpg|gas)';
const UNIT = '(l|ltrs?|lts?|lit(re|er)s?|kgs?|kwh|(us|uk)?gal(lons?)?)';
const RUPEES = '(in)?(rs|inr|rupees)';

export const COLUMNS = {
  date: ['date', 'तारीख', 'दिनांक', 'tarikh', 'dt', /^(?!due|next|expiry).*date$/, /^date(?!added)/, 'timestamp'],
  unitPrice: [
    new RegExp(`^${FUEL}?(price|cost|rate|rs|inr)(per)?(${UNIT}|unit)$`),
    new RegExp(`^${FUEL}?rate(${RUPEES})?$`),
    'unit price',
    'रेट',
    'भाव',
    'दर',
  ],
  quantity: [
    new RegExp(`^(total|noof|${FUEL}|qty|quantity|volume|amount)?(filled)?(in)?${UNIT}(filled)?$`),
    new RegExp(`^${FUEL}?(qty|quantity|volume|vol|units)$`),
    new RegExp(`^${FUEL}(filled|consumed)$`),
    'लीटर',
    'किलो',
    'यूनिट',
    'मात्रा',
  ],
  amount: [
    new RegExp(`^total(amount|amt|cost|price|paid)(${RUPEES})?$`),
    new RegExp(`^(bill)?(amount|amt|cost)(paid|spent)?(${RUPEES})?$`),
    new RegExp(`^(total|paid|spent|spend|expenses?|debit|charges?|bill)?(${RUPEES})?$`),
    'राशि',
    'रकम',
    /^खर्चा?$/,
    /^र[ुू]प(ये|ए|या)$/,
    'पैसे',
    'kharcha',
  ],
  price: [new RegExp(`^${FUEL}?price(${RUPEES})?$`), 'कीमत', 'दाम'],
  odometer: [
    /^(current)?odo/,
    /^(kms?|meter|metre|speedometer)?reading(kms?)?$/,
    'meter',
    'closing km',
    'end km',
    'ओडोमीटर',
    'रीडिंग',
    'मीटर',
    'मीटर रीडिंग',
  ],
  distance: [/^(total)?(kms?|kilomet(er|re)s?|miles)$/, 'mileage', 'किमी', 'किलोमीटर'],
  fuel: ['fuel type', 'type of fuel'],
  category: ['category', 'expense type', 'type of expense', 'type', 'head', 'kind', 'श्रेणी', 'प्रकार', 'मद'],
  work: ['work done', 'service type', 'type of service', 'services', 'service', 'service done', 'work', 'job'],
  label: ['description', 'particulars', 'item', 'title', 'details', 'purpose', 'narration', 'विवरण'],
  note: [/^(notes?|remarks?|comments?|memo)$/, 'नोट', 'टिप्पणी'],
  place: [
    'workshop',
    'garage',
    /^servicecent/,
    'vendor',
    /^(petrol|fuel|gas)?(pump|bunk|station)$/,
    'place',
    'location',
  ],
  full: [/^(is)?(full(tank|fill)?|tankfull|fill(ed)?(tofull|up|(the)?tank(completely)?))$/, 'फुल टैंक'],
  partial: [/^partial/],
  missed: [/^missed/],
  vehicle: [/^(vehicle|car|bike)(name|no|number)?$/, 'गाड़ी', 'वाहन'],
};

const KINDS = [
  `${FUEL}|charging|tolls?(tax)?|fastag|parking|(car)?wash(ing)?|fines?|challans?|insurance|accessories`,
  'services?|servicing|maintenance|repairs?|puncture|spares?|misc(ellaneous)?|others?',
  'ईंधन|पेट्रोल|डीजल|सीएनजी|गैस|टोल|पार्किंग|धुलाई|चालान|बीमा|सर्विस|मरम्मत|अन्य',
].join('|');

/** A column that holds the amounts of one kind of spending, such as "Toll (Rs)". "Tyre pressure" is not one. */
export const KIND_COLUMN = new RegExp(`^(${KINDS})(amount|amt|cost|charges?|expenses?|exp|fees?|bill)?(${RUPEES})?$`);
