/** A useEntryForm form's values at this moment, for a handler that runs before the next render. */
export const presentValues = (form) => form.valuesOf(form.api.state.values);

/** Fills those of the fields that the owner has not typed in. */
export function fillUntyped(form, values) {
  const present = presentValues(form);
  for (const [name, value] of Object.entries(values)) {
    if (value !== present[name] && !form.isTyped(name)) form.fill(name, value);
  }
}
