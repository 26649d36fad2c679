import { randomUUID } from 'node:crypto';
import { copyOps, gloveboxOf, paperDeletionOps, paperOps, paperRenewal, papersIn } from '@pahiya/core/papers';
import { paperReminderOps } from '@pahiya/core/reminders';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serviceBook } from './support/serviceBook.js';

const NOW = '2027-01-07T10:00:00.000Z';

function glovebox() {
  const book = serviceBook();
  const vehicle = book.vehicle();
  const all = () => papersIn(book.tables);
  const fresh = (paper) => all().find(({ id }) => id === paper.id) ?? paper;
  function save(paper, values) {
    book.save(paperOps(fresh(paper), { ...fresh(paper), ...values }, { vehicle, newId: randomUUID }));
    return fresh(paper);
  }
  return {
    book,
    all,
    save,
    current: () => gloveboxOf(all(), vehicle.id).current,
    leftOver: () => gloveboxOf(all(), vehicle.id).leftOver,
    add: (type, values) => save({ id: randomUUID(), type, vehicleId: type === 'licence' ? null : vehicle.id }, values),
    copy: (paper) => book.save(copyOps(fresh(paper), { id: randomUUID(), format: 'jpg' })),
    erase: (paper) => book.save(paperDeletionOps(fresh(paper))),
    renew: (paper, validUntil) =>
      book.save(paperRenewal(fresh(paper), vehicle, { date: book.today, validUntil }, NOW).ops),
  };
}

test.each(['insurance', 'licence'])(
  'a renewed %s starts with no copy, and the old one stays in its history',
  (type) => {
    const box = glovebox();
    const old = box.add(type, { validUntil: '2027-01-14', number: 'A1' });
    box.copy(old);
    box.renew(old, '2028-01-14');
    expect(box.all()).toMatchObject([
      { validUntil: '2028-01-14', isPast: false, copies: [] },
      { validUntil: '2027-01-14', isPast: true, number: 'A1', copies: [{ format: 'jpg' }] },
    ]);
    expect(box.book.agenda()).toMatchObject([{ type, status: 'upcoming', daysLeft: 372 }]);
    expect(box.leftOver()).toEqual([]);
    box.erase(box.current()[0]);
    expect(box.leftOver()).toMatchObject([{ id: old.id }]);
  },
);

test('a date and a copy make one paper, whichever comes first', () => {
  const box = glovebox();
  box.copy(box.add('registration', {}));
  box.book.save(paperReminderOps(box.book.vehicle(), { registration: '2038-03-01', puc: '2027-06-02' }));
  box.copy(box.current()[1]);
  expect(box.current()).toMatchObject([
    { type: 'registration', validUntil: '2038-03-01', copies: [{}] },
    { type: 'puc', validUntil: '2027-06-02', copies: [{}] },
  ]);
  box.renew(box.current()[0], '2043-03-01');
  expect(box.current()[0]).toMatchObject({ validUntil: '2043-03-01', copies: [] });
});

test('renewing one other paper leaves another that ends on the same day', () => {
  const box = glovebox();
  box.add('otherPaper', { title: 'Warranty', validUntil: '2027-02-01' });
  box.renew(box.add('otherPaper', { title: 'Road tax', validUntil: '2027-02-01' }), '2028-02-01');
  expect(box.book.agenda()).toMatchObject([
    { title: 'Warranty', dueDate: '2027-02-01' },
    { title: 'Road tax', dueDate: '2028-02-01' },
  ]);
});

test('no edit, renewal or deleted reminder loses a copy or doubles a paper', () => {
  const steps = fc.array(fc.constantFrom('copy', 'date', 'noDate', 'renew', 'forget'), { maxLength: 12 });
  fc.assert(
    fc.property(fc.constantFrom('puc', 'licence'), steps, (type, actions) => {
      const box = glovebox();
      box.add(type, {});
      actions.forEach((action, step) => {
        const [paper] = box.current();
        const validUntil = `${2030 + step}-01-01`;
        if (action === 'copy') box.copy(paper);
        if (action === 'date') box.save(paper, { validUntil });
        if (action === 'noDate') box.save(paper, { validUntil: null });
        if (action === 'renew' && paper.validUntil) box.renew(paper, validUntil);
        if (action === 'forget' && paper.reminder)
          box.book.save([{ type: 'reminder', id: paper.reminder.id, delete: true }]);
      });
      expect(box.current()).toHaveLength(1);
      expect(box.all().flatMap(({ copies }) => copies)).toHaveLength(actions.filter((one) => one === 'copy').length);
    }),
  );
});
