import { randomUUID } from 'node:crypto';
import { modelStarting } from '@pahiya/core/catalogue';
import { firstAnswerOps, unansweredQuestions } from '@pahiya/core/maintenance';
import { bodyOf } from '@pahiya/core/reminders';
import { expect, test } from 'vitest';
import { serviceBook } from './support/serviceBook.js';

test.each([
  ['Honda', 'Activa 6G', 'bike'],
  [null, 'splendor plus', 'bike'],
  ['Bajaj', 'RE Compact CNG', 'autoRickshaw'],
  ['Honda', 'City ZX', 'car'],
  ['Honda', 'Something', undefined],
  [null, '', undefined],
])('%s %s is a %s', (make, model, type) => expect(modelStarting(make, model)?.type).toBe(type));

test.each([
  ['Honda', 'Activa', 'petrol', 'scooter'],
  ['Ola', 'S1 Pro', 'electric', 'scooter'],
  ['Revolt', 'RV400', 'electric', 'electricBike'],
  ['Royal Enfield', 'Classic 350', 'petrol', 'bike'],
])('a %s %s on %s is drawn as a %s', (make, model, fuelType, body) =>
  expect(bodyOf({ type: 'bike', make, model, fuelType })).toBe(body),
);

test('an electric auto is not asked about PUC, and its last service sets the next one 5,000 km on', () => {
  const book = serviceBook({ type: 'autoRickshaw', fuelType: 'electric', odometerKm: 23_000 });
  const questions = () => unansweredQuestions(book.tables, book.vehicle(), 'insurance');
  expect(questions()).toEqual(['insurance', 'generalService']);
  const answer = { type: 'generalService', date: '2026-11-20', odometerKm: 20_000 };
  book.save(
    firstAnswerOps(book.tables, book.vehicle(), answer, { now: book.now(), today: book.today, newId: randomUUID }),
  );
  expect(book.agenda()).toMatchObject([{ dueOdometerKm: 25_000, kmLeft: 2000 }]);
  expect(questions()).toEqual(['insurance']);
});
