// What a row's words say that the money was for.
import { SPENDING_CATEGORIES } from '../expenses/index.js';
import { readCellFuel } from '../sheets/index.js';
import { anyOf, jobsNamedIn, spaced } from './words.js';

/** What a row can become: an expense of a category, or a record of its own. */
export const ROW_KINDS = [...SPENDING_CATEGORIES, 'reading', 'earning', 'purchase'];

const VEHICLE =
  '(car|bike|scoot(er|y)|motor ?(cycle|bike)|vehicle|(two|four|[24]).?wheeler|gaa?di|गाड़ी|कार|बाइक|வண்டி|கார்(?!ட)|பைக்)';
const PURCHASE = anyOf(
  new RegExp(`(price of|cost of|bought|purchased?( of)?|^new) (the |a |my )?(new |used )?(${VEHICLE}|auto)$`),
  new RegExp(`^${VEHICLE} (purchased?|price|bought|खरीद.?)( price)?$`),
  /purchase price|on.?road price|ex.?showroom/,
);
const RECHARGE =
  /(tag|wallet).{0,20}(re-?charg|top.?up|load)|(re-?charg|top.?up|load|add).{0,30}(tag|wallet)|^recharge|रिचार्ज|ரீசார்ஜ்/i;
const REPAIR = anyOf(
  /\bservic(es?|ing|ed)\b|maint|repair|workshop|mechanic|labou?r|overhaul|punct[ue]r|\bdent(ing)?\b|welding|towing/,
  /सर्विस|मरम्मत|मिस्त्री|पं(क्)?चर|சர்வீஸ்|ரிப்பேர்|பழுது|மெக்கானிக்|பஞ்சர்/,
);
const REPLACEMENT =
  /replac|\bchang(e|ed|ing)\b|\bfix|fitting|flush|bleed|adjust|inspect|check.?up|\bparts?\b|spare|बदल/i;
const VEHICLE_PARTS = anyOf(
  /\bt[yi]res?\b|brake|clutch|engine\b|coolant|radiator|gear ?(box|oil)|suspension|shock|\bstruts?\b|steering|wiper|winds[hc]|bumper/,
  /spark ?plug|carbur|injector|alternator|silencer|muffler|align|wheels?\b|sprocket|axle|head ?l(ight|amp)|\bhorns?\b|\bmobil\b/,
  /transmission|टायर|इंजन|ब्रेक|क्लच|मोबिल|டயர்|[இஎ]ன்ஜின்|பிரேக்|கிளட்ச்/,
);
const OTHER_PARTS = anyOf(
  /\boil\b|filter|\bbelt|\bchain\b|bearing|gasket|\bhose|\bpipe|valve|sensor|gauge|\bbulb|\bfuse|cable|mirror|fluid/,
  /\blube|greas|additive|adblue|\bleak|cylinder|hydro|\ba\/?c (gas|re|comp|cool)|(fuel|water) (pump|line|cap|lid)/,
);
const FUEL_SELLERS =
  /indian ?oil|(bharat|hindustan) ?petroleum|\b(iocl?|hpcl|bpcl|nayara|jio.?bp)\b|(filling|service) st(atio)?n|^(hp|shell|essar)$/gi;
const FUEL_WORD = /\b(re)?fuel|\bgas\b|\bfill(ed)?.?ups?\b|^fill(ed|ing)?$|full tank|tank full|ईंधन|तेल|गैस|எரிபொருள்|கேஸ்/i;
// What people write around the name of a fuel when it is fuel that they bought.
const ABOUT_A_FILL = anyOf(
  /\b(for|from|in|to|by|with|via)\b.*|\b(re)?(fuel|fill)\w*|petrol|diesel|cng|lpg|gas\w*|charg\w+|\bev\b|electricity/,
  /full|tank|top|\bup\b|pump|bunk|station|premium|regular|speed|power|shell|\bhp\b|\bl(trs?|it\w+)?\b|\brs\b|the/,
  /பெட்ரோல்|டீசல்|சிஎன்ஜி|எரிபொருள்|கேஸ்|சார்ஜிங்|போட்ட(து|ேன்)/,
  /पेट्रोल|डीज़?ल|सीएनजी|ईंधन|तेल|गैस|(भर|डल)वाया|[\d\s.,:;()/₹@+-]/,
  new RegExp(VEHICLE),
);
const HOUSEHOLD = anyOf(
  /food|eating|lunch|dinner|breakfast|snack|\btea\b|\bchai\b|coffee|restaurant|grocer|vegetable|fruit|\bmilk|kirana|swiggy|zomato/,
  /\bhouse|\bhome\b(?! ?charg|$)|kitchen|cooking|\bmaid|laundry|society|family|school|college|tuition|education|medic|doctor|health(?! check)|pharma/,
  /cloth|toiletr|\b(taxi|cab|bus|metro|pets?)\b|apparel|shopping|beauty|salon|\bgift|movie|entertain|subscription|netflix|\b(mobile|phone)(?! (hold|mount|charger))|internet|broadband/,
  /(electric\w*|water|gas|power) bill|(gas|lpg) cylinder$|utilit|(life|term) (insur|plan)|\blic\b|\btrain\b|flight|hotel|खाना|राशन|सब्ज|दूध|दवा|घर/,
  /\baa?dhaa?r\b|\bpan card|passport|voter|ration card|आधार|ஆதார்/,
  /சாப்பாடு|உணவு|மளிகை|காய்கறி|மருந்து|வீடு|வீட்டு(?! சார்ஜ)|சமையல்/,
);

// The first match wins. Work comes before what it was done on or with: a "fuel pump repair" is no fill, and a
// "service and wash" is no wash.
const MEANINGS = [
  [PURCHASE, { kind: 'purchase' }],
  [/down ?payment|booking (amount|advance)|insta[l]+ment/i, { reason: 'notSpending' }],
  [RECHARGE, { reason: 'recharge' }],
  [/refund|cash ?back|reimburs|revers(al|ed)|claim (received|settle)/i, { reason: 'income' }],
  [
    /\bfines?\b(?! tun)|chall?an|penalty|(speeding|traffic) ticket|^tickets?$|चालान|जुर्माना|அபராதம்|ஃபைன்|multa|штраф/i,
    { kind: 'fine' },
  ],
  [/parking(?! (brake|light|sensor|cam))|पार्किंग|பார்க்கிங்|estaciona|parcheggio|парковк/i, { kind: 'parking' }],
  [/\btolls?\b|toll ?(plaza|gate|way)|fast ?t?ag|\bnetc\b|टोल|டோல்|சுங்க|ped[aá]g|peaje|péage|\bmaut/i, { kind: 'toll' }],
  [/(wash(ing)?|cleaning) service/i, { kind: 'washing' }],
  [REPAIR, { kind: 'service' }],
  [/insur|बीमा|இன்[சஷ]ூரன்ஸ்|காப்பீடு|seguro|assicura|assurance|versicherung|страхов/i, { kind: 'insurance' }],
  [/\bpuc\b|pollution|\btax\b|registration|\brto\b|permit|fitness|licen[cs]e/i, { kind: 'papers' }],
  [/\bemi\b|\bloan\b|किस्त|தவணை/i, { kind: 'emi' }],
  [/\brent\b|வாடகை/i, { kind: 'rent' }],
  [
    /accessor|\bmods?\b|modif|tuning|(seat|body) cover|(cng|lpg) kit|dash ?cam|stereo|speaker|alloy|\bmats?\b|guard\b|helmet|acess[oó]rio|тюнинг/i,
    { kind: 'mod' },
  ],
  [/\b(car)?wash(ing|ed|es)?\b|detailing|polish|^(\w+ )?cleaning$|धुलाई|वॉश|வாஷ்|lava[gd-]|мойка/i, { kind: 'washing' }],
  [anyOf(REPLACEMENT, VEHICLE_PARTS, OTHER_PARTS), { kind: 'service' }],
  [{ test: (text) => jobsNamedIn(text).length > 0 }, { kind: 'service' }],
  [{ test: (text) => FUEL_WORD.test(text) || Boolean(readCellFuel(text)) }, { kind: 'fuel' }],
  [
    /earning|^earned|\bfares?\b|\b(uber|ola|rapido)\b|sa[vw]aa?ri|kama+i|कमाई|सवारी|आमदनी|சவாரி|வருமானம்/i,
    { kind: 'earning' },
  ],
  [/salary|income|bonus|interest|dividend|\bsold\b|वेतन|तनख्वाह|சம்பளம்/i, { reason: 'income' }],
  [
    /transfer|\b(neft|rtgs|atm|sip|ppf)\b|invest|mutual fund|deposit|withdraw|card (bill|payment)/i,
    { reason: 'transfer' },
  ],
  [HOUSEHOLD, { reason: 'household' }],
  [/^purchased?$/i, { kind: 'purchase', isVague: true }],
  [/^others?\b|\bmisc|अन्य|மற்றவை|இதர/i, { kind: 'other', isVague: true }],
];

// A home has repairs, insurance and gas too. These words belong to vehicles alone.
const ONLY_OF_VEHICLES = anyOf(
  new RegExp(`(^|[^a-z])${VEHICLE}s?(?![a-z])`),
  /petrol|diesel|\bcng\b|fuel|\btoll|fast ?t?ag|\bnetc\b|parking|challan|\brto\b|punct[ue]r|mechanic|\bev\b/,
  /पेट्रोल|डीज़?ल|सीएनजी|टोल|पार्किंग|चालान|பெட்ரோல்|டீசல்|சிஎன்ஜி|டோல்|பார்க்கிங்/,
  VEHICLE_PARTS,
);

// These are a vehicle's only while no word says otherwise: PUC is a college course too, and a motor pumps water.
const MOSTLY_OF_VEHICLES = /\b(puc|motor)\b/i;

/**
 * @typedef {object} Meaning What a text says. It has a `kind` or a `reason`, or neither if the text says nothing.
 * @property {string} [kind] One of ROW_KINDS.
 * @property {string} [reason] Why it is not a vehicle's spending.
 * @property {boolean} [isVague] Any other words of the row say more, as they do beside "Misc".
 * @property {boolean} [isGuess]
 * @property {boolean} [mayBePart] It is guessed to be fuel, but reads like "fuel sender".
 * @property {boolean} isOfVehicle It could not be a household's.
 */

/** @returns {Meaning} */
export function meaningOf(text) {
  // "Petrol after the toll" is petrol, and so is "Indian Oil".
  const subject = spaced(text)
    .replace(FUEL_SELLERS, 'fuel')
    .replace(/service (charge|tax|fee)s?/gi, '')
    .replace(/(\S) (before|after|near|at|on the way)\b.*/i, '$1')
    .trim();
  const isOfVehicle = ONLY_OF_VEHICLES.test(subject) || (MOSTLY_OF_VEHICLES.test(subject) && !HOUSEHOLD.test(subject));
  const named = MEANINGS.find(([words]) => words.test(subject))?.[1];
  // "Life insurance", "house rent" and a "gas bill" only borrow a vehicle's words.
  const meaning = named?.kind && !isOfVehicle && HOUSEHOLD.test(subject) ? { reason: 'household' } : named;
  // With other words beside it, the name of a fuel may only describe a part that we have never heard of.
  const isGuess = meaning?.kind === 'fuel' && Boolean(subject.replace(new RegExp(ABOUT_A_FILL, 'gi'), ''));
  const mayBePart = isGuess && /\b(fuel|gas) [a-z]/i.test(text);
  return { ...meaning, isGuess, mayBePart, isOfVehicle };
}

/** The expense category that a text names, if any. */
export function categoryNamedIn(text) {
  const { kind } = meaningOf(text ?? '');
  return SPENDING_CATEGORIES.includes(kind) ? kind : undefined;
}

/** A FASTag pays for a toll, or for parking where the place is no plaza. */
export function tagKindAt(place) {
  if (/parking/i.test(place)) return 'parking';
  const isCarPark = /mall(?![a-z])|airport|\b(lot|hospital|stadium|terminal|railway|metro|mlcp)\b/i.test(place);
  return isCarPark && !/toll|fee plaza/i.test(place) ? 'parking' : 'toll';
}
