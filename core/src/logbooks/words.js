// What people and other apps call things. Within each table the first match wins.
import { readCellFuel } from '../sheets/index.js';

const JOB_WORDS = Object.entries({
  oilChange:
    /(engine|motor) oil|oil change|change of oil|changed? (the )?oil|^oil$|ऑयल|óleo|aceite|olio|ölwechsel|масла/i,
  tyreRotation: /rotat|रोटेशन|rodízio|rotaci/i,
  brakePads: /brake ?(pad|shoe|repl)|\bbrakes\b|ब्रेक|pastilh|pastill|колодки/i,
  battery: /batter|बैटरी|bater[ií]a|аккумулятор/i,
  generalService: /\bservic(es?|ing)\b|tune.?up|सर्विस|revisão|tagliando/i,
});

const CATEGORY_WORDS = Object.entries({
  insurance: /insur|बीमा|seguro|assicura|assurance|versicherung|страхов/i,
  fine: /\bfines?\b|chall?an|penalty|(speeding|traffic) ticket|^tickets?$|चालान|जुर्माना|multa|штраф/i,
  toll: /\btolls?\b|fast ?t?ag|टोल|ped[aá]g|peaje|péage|\bmaut/i,
  parking: /parking(?! (brake|light|sensor))|पार्किंग|estaciona|parcheggio|парковк/i,
  washing: /wash(?!er)|detailing|polish|^cleaning$|धुलाई|वॉश|lava[gd-]|мойка/i,
  mod: /accessor|\bmods?\b|modif|tuning|seat cover|acess[oó]rio|тюнинг/i,
  service:
    /maint|repair|workshop|mechanic|puncture|\bt[yi]res?\b|\boil\b|brake|clutch|filter|align|spare|मरम्मत|पंचर|पंक्चर|टायर/i,
  fuel: /\b(re)?fuel|\bgas\b|fill.?up|ईंधन|तेल|गैस/i,
  other: /^others?\b|\bmisc|\bpuc\b|pollution|\btax\b|registration|permit|fitness|\bemi\b|अन्य/i,
});

const FUEL_SELLERS = /indian ?oil|\b(iocl|hpcl|bpcl|nayara)\b/i;
const YES = /^(y|yes|true|1([.,]0*)?|full( tank)?|x|[✓✔]\ufe0f?|haa?n?|हाँ|हां|फुल|s[ií]m?|sì|ja|oui|tak|да)\.?$/i;

const spaced = (text) => text.slice(0, 300).normalize('NFKC').replace(/_/g, ' ');

export const isYes = (cell) => YES.test(spaced(cell));

/** The service types that a text names. */
export const jobsNamedIn = (text) => JOB_WORDS.filter(([, words]) => words.test(spaced(text))).map(([job]) => job);

/** The expense category that a text names, if any. */
export function categoryNamedIn(text) {
  if (!text) return undefined;
  // "Petrol after the toll" is petrol, and so is "Indian Oil".
  const subject = spaced(text)
    .replace(FUEL_SELLERS, 'fuel')
    .replace(/\b(before|after|near|at|on the way)\b.*/i, '');
  const named = CATEGORY_WORDS.find(([, words]) => words.test(subject))?.[0];
  return named ?? (readCellFuel(subject) ? 'fuel' : jobsNamedIn(subject).length ? 'service' : undefined);
}

/** 'mile' or 'km', if a header says which. */
export function distanceUnitIn(header = '') {
  if (/\b(mi|miles?|milhas|millas)\b|мил|मील/i.test(spaced(header))) return 'mile';
  return /km|kilomet|км|किमी/i.test(header) ? 'km' : undefined;
}

/** 'gallon', 'ukGallon' or 'gasVolume' for a header in one of those. Litres, kg and kWh need no converting. */
export function volumeUnitIn(header = '') {
  if (/\b(m3|gge)\b/i.test(spaced(header))) return 'gasVolume';
  if (!/gal|гал/i.test(header)) return undefined;
  return /\b(uk|imp)/i.test(spaced(header)) ? 'ukGallon' : 'gallon';
}

/** Texts as one note, without blanks or repeats. */
export const joinNotes = (texts, joint = ' · ') => [...new Set(texts.filter(Boolean))].join(joint);
