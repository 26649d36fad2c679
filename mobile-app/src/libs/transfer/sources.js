import { EVERY_VEHICLE, readLogbook, readMessages, vehicleNamed } from '@pahiya/core/logbooks';

/**
 * @typedef {object} Source What the owner brought: a file as `openSheets` gives it, or else `messages`.
 * @property {string} [name]
 * @property {string} [problem]
 * @property {{ name?: string, text: string }[]} [sheets]
 * @property {string} [messages]
 */

function readSheet(sheet, answers, vehicles) {
  const logbook = readLogbook(sheet.text, answers, sheet);
  // Rows that name their plates find their own vehicles, so there is nothing to ask.
  const [, ...named] = logbook.asked?.find(({ id }) => id === 'vehicle')?.options ?? [];
  const goesByPlate = named.every(({ plate }) => plate) && named.some(({ plate }) => vehicleNamed(plate, vehicles));
  if (!goesByPlate) return logbook;
  const isOther = ({ id }) => id !== 'vehicle';
  return { ...logbook, asked: logbook.asked.filter(isOther), questions: logbook.questions.filter(isOther) };
}

/** A source's logbook. Which of several sheets is wanted is its first question. */
export function readSource({ problem, messages, sheets }, answers, { vehicles, today }) {
  if (problem) return { problem };
  // Each message has its own kind to change in the list, so one answer for all would only be in the way.
  if (messages) return readMessages(messages, { category: 'other', ...answers, today });
  if (sheets.length === 1) return readSheet(sheets[0], answers, vehicles);
  const question = {
    id: 'sheet',
    options: sheets.map(({ name }, value) => ({ value, label: name })),
    answer: answers.sheet,
  };
  if (!sheets[answers.sheet]) return { format: 'spreadsheet', asked: [question], questions: [question], tables: [] };
  const logbook = readSheet(sheets[answers.sheet], answers, vehicles);
  return { format: 'spreadsheet', tables: [], ...logbook, asked: [question, ...(logbook.asked ?? [])] };
}

/** The owner's vehicle that a logbook's rows, or its sheet, are named after. */
export function vehicleOfLogbook({ rows = [], asked = [] }, vehicles) {
  const chosenFor = (wanted) => {
    const { options, answer } = asked.find(({ id }) => id === wanted) ?? {};
    return options?.find(({ value }) => value === answer);
  };
  if (chosenFor('vehicle')?.value === EVERY_VEHICLE) return undefined;
  const named = rows.find(({ vehicle, plate }) => vehicle || plate);
  return vehicleNamed(named?.vehicle || named?.plate || chosenFor('sheet')?.label || '', vehicles);
}
