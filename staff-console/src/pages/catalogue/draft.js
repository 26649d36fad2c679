// A draft is a mod as it stands in the form, with every field as text.
import { fieldMessages } from '@pahiya/core/fields';
import { readAmount } from '@pahiya/core/input';
import { checkMod } from '@pahiya/core/mods';

export const BLANK_FIT = { vehicleType: '', make: '', model: '' };
export const BLANK_SELLER = { seller: '', url: '' };

export const draftOf = ({
  name = '',
  category = '',
  description = '',
  fits = [{}],
  sellerLinks = [{}],
  ...mod
} = {}) => ({
  name,
  category,
  description,
  rtoCaution: mod.rtoCaution ?? null,
  needsEngine: mod.needsEngine ?? null,
  priceMinInr: String(mod.priceMinInr ?? ''),
  priceMaxInr: String(mod.priceMaxInr ?? ''),
  fits: fits.map((fit) => ({ ...BLANK_FIT, ...fit })),
  sellerLinks: sellerLinks.map((link) => ({ ...BLANK_SELLER, ...link })),
});

const isFilled = (row) => Object.values(row).some((text) => text.trim());

/** Drops the rows that were added and left empty. A mod needs a fit, so one of those stays to carry the message. */
export function withoutBlankRows(draft) {
  const fits = draft.fits.filter(isFilled);
  return { ...draft, fits: fits.length ? fits : [BLANK_FIT], sellerLinks: draft.sellerLinks.filter(isFilled) };
}

/** `{ mod }`, or `{ errors }` by field path, such as 'fits.0.model'. */
export function readDraft(draft) {
  const typed = { priceMinInr: draft.priceMinInr, priceMaxInr: draft.priceMaxInr.trim() || draft.priceMinInr };
  const prices = Object.entries(typed).map(([field, text]) => [field, readAmount(text).value]);
  const { data, error } = checkMod({ ...draft, ...Object.fromEntries(prices) });
  if (data) return { mod: data };

  const errors = fieldMessages(error.issues);
  for (const [field, value] of prices) {
    if (value === undefined) errors[field] = 'Enter rupees, such as 1,200 or 1200.50';
  }
  if (!draft.priceMaxInr.trim()) delete errors.priceMaxInr;
  return { errors };
}
