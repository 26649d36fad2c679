import { describe, expect, test } from 'vitest';
import { compareLives, scoreOf, VEHICLES } from './support/lives.js';

describe.each(Object.keys(VEHICLES))('a carelessly logged %s', (name) => {
  const lives = name === 'CNG auto' ? 3 : 20;

  test('shows a true cost per km in nearly every month, and a true mileage', () => {
    const { months, mileages } = compareLives(VEHICLES[name], { seed: 7, lives });
    const { shown, close } = scoreOf(months.filter(({ isTouched }) => !isTouched));
    expect(shown).toBeGreaterThanOrEqual(0.9);
    expect(close).toBeGreaterThanOrEqual(0.99);
    expect(mileages.filter(({ kind, error }) => kind === 'none' || error > (kind === 'measured' ? 0.03 : 0.1))).toEqual(
      [],
    );
  });

  test('that is never filled up has an estimated mileage within 10%', () => {
    const { mileages } = compareLives(VEHICLES[name], { seed: 7, lives: 2, habits: { partFills: 1, switchOn: 0 } });
    expect(mileages.filter(({ kind, error }) => kind !== 'estimate' || error > 0.1)).toEqual([]);
  });
});
