import { LOOKED_UP_FIELDS, readPlate } from '@pahiya/core/vehicles';
import { useMutation } from '@tanstack/react-query';
import { useApi } from './useAccount';

/**
 * Looks a plate up and fills a vehicle form with it. What the owner typed, now or when `vehicle` was saved, stays.
 * `blank` holds a new form's values. The mutation's data is `{ papers, kept }`: expiry dates, and the typed fields.
 */
export default function usePlateLookup(form, vehicle, blank) {
  const api = useApi();

  async function lookUp(plate) {
    const found = await api.post('/vehicles/lookup', { plate });
    // The owner may have gone on typing, the plate included, while the reply was on its way.
    if (readPlate(form.api.getFieldValue('plate') ?? '').value !== plate) return null;
    const isOwners = (name) => form.isTyped(name) || Boolean(vehicle?.[name] && form.api.getFieldValue(name));
    const kept = LOOKED_UP_FIELDS.filter(isOwners);
    LOOKED_UP_FIELDS.filter((name) => !kept.includes(name)).forEach((name) =>
      form.fill(name, found[name] ?? blank[name]),
    );
    return { papers: found.papers ?? {}, kept };
  }

  return useMutation({ mutationFn: lookUp });
}
