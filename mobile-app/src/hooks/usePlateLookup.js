import { makeKey, modelKey } from '@pahiya/core/catalogue';
import { searchKey } from '@pahiya/core/input';
import { LOOKED_UP_FIELDS, readPlate } from '@pahiya/core/vehicles';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from './useAccount';

const KEYS = { make: makeKey, model: (model, { make }) => modelKey(make, model) };

/** Whether the register's value for a field is something other than another spelling of the form's. */
function differs(name, found, typed) {
  const keyOf = (vehicle) => (KEYS[name] ?? searchKey)(String(vehicle[name]), vehicle);
  return Boolean(found[name]) && keyOf(found) !== keyOf(typed);
}

/**
 * Looks a plate up and fills a vehicle form with it. What the owner typed, now or when `vehicle` was saved, stays.
 * `blank` holds a new form's values. Gives the mutation, whose data has the expiry dates of `papers`, with the
 * register's details that are `differing` from the owner's, and `takeDiffering`, which puts those in the form.
 */
export default function usePlateLookup(form, vehicle, blank) {
  const api = useApi();
  const [differing, setDiffering] = useState([]);

  async function lookUp(plate) {
    const found = await api.post('/vehicles/lookup', { plate });
    // The owner may have gone on typing, the plate included, while the reply was on its way.
    if (readPlate(form.api.getFieldValue('plate') ?? '').value !== plate) return null;
    const isOwners = (name) => form.isTyped(name) || Boolean(vehicle?.[name] && form.api.getFieldValue(name));
    const owners = LOOKED_UP_FIELDS.filter(isOwners);
    LOOKED_UP_FIELDS.filter((name) => !owners.includes(name)).forEach((name) =>
      form.fill(name, found[name] ?? blank[name]),
    );
    const names = owners.filter((name) => differs(name, found, form.api.state.values));
    setDiffering(names.map((name) => ({ name, value: found[name] })));
    return { papers: found.papers ?? {} };
  }

  function takeDiffering() {
    differing.forEach(({ name, value }) => form.fill(name, value));
    setDiffering([]);
  }

  return { ...useMutation({ mutationFn: lookUp }), differing, takeDiffering };
}
