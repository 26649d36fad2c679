// What people and other apps call things.
import { hasUnknownStateCode, readPlate } from '../vehicles/index.js';

const JOB_WORDS = Object.entries({
  oilChange:
    /(engine|motor) oil|oil change|change of oil|changed? (the )?oil|^oil$|\bmobil\b|ऑयल|इंजन तेल|मोबिल|ஆயில்|óleo|aceite|olio|ölwechsel|масла/i,
  tyreRotation: /rotat|रोटेशन|ரொட்டேஷன்|rodízio|rotaci/i,
  brakePads: /brake ?(pad|shoe|repl)|\bbrakes\b|ब्रेक|பிரேக்|pastilh|pastill|колодки/i,
  battery: /batter|बैटरी|பேட்டரி|bater[ií]a|аккумулятор/i,
  generalService: /\bservic(es?|ing)\b|tune.?up|सर्विस|சர்வீஸ்|revisão|tagliando/i,
  tyreChange:
    /new t[yi]res?|t[yi]res? (change|repl)|(changed?|replaced?) (\w+ ){0,2}t[yi]res?|^t[yi]res?$|टायर बदल|டயர் மாற்ற/i,
  wheelAlignment: /align|अलाइन|அலைன்/i,
  chain: /^(?!.*(timing|key) ?chain).*\bchain\b|sprocket|चेन|செயின்/i,
  clutch: /clutch|क्लच|கிளட்ச்/i,
  airFilter: /air ?filter|एयर फ़?िल्टर|ஏர் ஃ?பில்டர்/i,
  coolant: /coolant|antifreeze|कूलेंट|கூலன்ட்/i,
});

const YES =
  /^(y|yes|true|1([.,]0*)?|full( tank)?|x|[✓✔]\ufe0f?|haa?n?|हाँ|हां|फुल|ஆம்|ஆமா|ஃபுல்|s[ií]m?|sì|ja|oui|tak|да)\.?$/i;

const PLATE = /\b([a-z]{2}[ -]?\d{1,2}[ -]?[a-z]{1,3}[ -]?\d{4}|\d\d[ -]?bh[ -]?\d{4}[ -]?[a-z]{1,2})\b/gi;

export const anyOf = (...patterns) => new RegExp(patterns.map(({ source }) => source).join('|'), 'i');

export const spaced = (text) => text.slice(0, 300).normalize('NFKC').replace(/_/g, ' ');

export const isYes = (cell) => Boolean(cell) && YES.test(spaced(cell));

/** Whether a cell has a number other than 0 in it. */
export const hasFigure = (cell = '') => /[1-9१-९௧-௯１-９]/.test(cell);

/** The number plate in a text, if any. */
export const plateIn = (text) =>
  (text.match(PLATE) ?? []).map((one) => readPlate(one).value).find((plate) => plate && !hasUnknownStateCode(plate));

/** The service types that a text names. */
export const jobsNamedIn = (text) => JOB_WORDS.filter(([, words]) => words.test(spaced(text))).map(([job]) => job);

/** 'mile' or 'km', if a header says which. */
export function distanceUnitIn(header = '') {
  if (/\b(mi|miles?|milhas|millas)\b|мил|मील|மைல்/i.test(spaced(header))) return 'mile';
  return /km|kilomet|км|किमी|கி\.? ?மீ/i.test(header) ? 'km' : undefined;
}

/** 'gallon', 'ukGallon' or 'gasVolume' for a header in one of those. Litres, kg and kWh need no converting. */
export function volumeUnitIn(header = '') {
  if (/\b(m3|gge)\b/i.test(spaced(header))) return 'gasVolume';
  if (!/gal|гал/i.test(header)) return undefined;
  return /\b(uk|imp)/i.test(spaced(header)) ? 'ukGallon' : 'gallon';
}

/** Texts as one note, without blanks or repeats. */
export const joinNotes = (texts, joint = ' · ') => [...new Set(texts.filter(Boolean))].join(joint);
