// Gases come first, since their longer names hold the words for other fuels.
const FUEL_WORDS = Object.entries({
  cng: /\b(cng|gnv|gnc)\b|natural gas|met[h]?an[eo]\b|erdgas|सीएनजी|சிஎன்ஜி|метан/i,
  lpg: /\b(a?lpg|glp|gpl)\b|auto ?(gas|lpg)|petroleum gas|एलपीजी|எல்பிஜி|пропан/i,
  diesel: /d[ie]{2}sel|diésel|\bhsd\b|gas[oó]l[ei]o|gazole|डीज\u093c?ल|டீசல்|дизел/i,
  electric: /electri(c|city)\b|el[eé]c?tric[ao]\b|\bev\b|charging|बिजली|चार्जिंग|மின்சாரம்|சார்ஜிங்|электр/i,
  petrol: /petrol|gasolin|\bgas\.? (prem|reg|mid|com|adit)|benzin|essence|unleaded|xp ?95|पेट्रोल|பெட்ரோல்|бензин/i,
});

/** The fuel that a cell or a header names, or null. */
export function readCellFuel(cell) {
  const text = cell.slice(0, 300).normalize('NFKC').replace(/_/g, ' ');
  return FUEL_WORDS.find(([, words]) => words.test(text))?.[0] ?? null;
}
