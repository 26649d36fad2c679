const MAX_NAME_LENGTH = 60;

// What registers add to a name: asides, equipment lists, emission norms, engine sizes and gearboxes.
const NOISE = [
  /\((?!O\))[^)]*\)?/g,
  /\s(W|WITH|W\/O)\s.*$/,
  /\b(BS|BHARAT STAGE)[ -]?(VI|IV|I{1,3}|[346])(\.\d)?[AB]?\b|BSVI|BSIV|\b(PH|PHASE|OBD)[ -]?(2|II)[AB]?\b/g,
  /\d\.\d+ ?L?(\d[AM]T)?|\b\dL(\d[AM]T)?\b|\b\d+ ?(KWH?|CC|PS|STR|SEATER)\b/g,
  /\b\d?(MT|AT|AMT|AGS|CVT|DCT|DSG|IMT|IVT)\b|\b([24AFR]WD|4X[24]|[4-9]S)\b/g,
  /SMART HYBRID|\b(P2|3D EMBLEM|PETROL|DIESEL|CNG|LPG|BOV|ISS|CRDI|GDI|MPI|TSI|TDI|VTVT|VVT|KAPPA|TURBO|HT|NEW|SHVS)\b/g,
  /\bI-?[VD]TEC\b|\s[DP](?=\s|$)/g,
];
const LEGAL_WORDS = /^M\/S\b|\([^)]*\)|\b(PVT|PRIVATE|LTD|LIMITED|LLP|INDIA|CO|COMPANY)\b|[.,]/g;
const SPELLINGS = {
  DISK: 'Disc',
  I3S: 'i3S',
  I: 'i',
  PRO: 'Pro',
  MAX: 'Max',
  ERA: 'Era',
  OPT: 'Opt',
  GEN: 'Gen',
  TWO: 'Two',
};

function spelled(word) {
  if (Object.hasOwn(SPELLINGS, word)) return SPELLINGS[word];
  if (/^[LVZ][XD]I$/.test(word)) return `${word.slice(0, 2)}i`;
  const isAbbreviation = word.length <= 3 || /\d/.test(word) || !/[AEIOUY]/.test(word);
  return isAbbreviation ? word : word[0] + word.slice(1).toLowerCase();
}

const inWords = (text) =>
  text
    .split(/\s+/)
    .map((word) => word.replace(/^[^A-Z\d(]+|[^A-Z\d+)]+$/g, ''))
    .filter((word) => /[A-Z\d]/.test(word))
    .join(' ')
    .replace(/[A-Z\d]+/g, spelled)
    .slice(0, MAX_NAME_LENGTH)
    .trim() || null;

export const tidyName = (text) => inWords(NOISE.reduce((left, noise) => left.replace(noise, ' '), text));

export const tidyCompany = (text) => inWords(text.replace(LEGAL_WORDS, ' '));
