import { isDay } from '@pahiya/core/dates';
import { OTHER } from '@pahiya/core/sync';
import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { issueMessage, reportFailure } from '../i18n/messages';
import { useFormDraft, useScreenDraft } from './useFormDraft';

const blankAsNull = (value) => (typeof value === 'string' && !value.trim() ? null : (value ?? null));
const isSame = (a, b) => JSON.stringify(blankAsNull(a)) === JSON.stringify(blankAsNull(b));
const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, map(value, name)]));

/**
 * A form over stored values.
 * - `initial`: each field's stored value when the form opens.
 * - `fields`: zod schemas by field name, usually a record type's `fields`.
 * - `inputs`: `{ show, read }` for fields that are typed as text but stored otherwise (see `format.inputs`).
 * - `check(values)`: messages by field name, for rules across fields.
 * - `onSubmit(values, changed)`: `changed` holds only what the owner touched. It may return messages by field name.
 *   What it throws is shown above the form's button, or for a conflict at its field, and nothing typed is lost.
 * - `namespace`: where to look first for the words of `problems.*` and `errors.*`.
 * - `draft`: where to save what is typed, if it should outlast the screen. Any form's outlasts the app being killed.
 */
export default function useEntryForm({
  initial,
  fields = {},
  inputs = {},
  check,
  onSubmit,
  namespace,
  draft: lastingDraft,
}) {
  const { t } = useTranslation(namespace);
  const show = (value, name) => (inputs[name]?.show && value != null ? inputs[name].show(value) : (value ?? null));
  const screenDraft = useScreenDraft(Object.keys(initial).join());
  const draft = lastingDraft ?? screenDraft;
  const [opened] = useState(() => {
    // A draft goes on from the values that it began with, so that its "today" stays the day on which it was typed.
    const stored = { ...initial, ...draft.found?.initial };
    const entered = mapValues(stored, show);
    return {
      stored,
      entered,
      withDraft: { ...entered, ...draft.found?.values },
      controls: new Map(),
      maxima: new Map(),
      lastParsed: new Map(),
    };
  });
  const [refusal, setRefusal] = useState(null);
  const isTouched = (entered, name) => !isSame(entered, opened.entered[name]);

  // Every field is read at each keystroke, and several times at a save.
  function parse(name, value) {
    const schema = fields[name];
    const last = opened.lastParsed.get(name);
    if (last?.schema !== schema || last.value !== value)
      opened.lastParsed.set(name, { schema, value, result: schema.safeParse(value) });
    return opened.lastParsed.get(name).result;
  }

  function readField(entered, name) {
    // An untouched field keeps its stored value, so that showing it rounded or in miles never changes it.
    let result = { value: isTouched(entered, name) ? blankAsNull(entered) : (opened.stored[name] ?? null) };
    if (inputs[name] && result.value !== null && isTouched(entered, name)) result = inputs[name].read(result.value);
    if (result.problem) return { error: t(`problems.${result.problem}`) };
    // A calendar stops at a date field's `max`, but a browser lets a later day be typed.
    const max = opened.maxima.get(name);
    if (isDay(max) && result.value > max && isTouched(entered, name)) return { error: t('problems.future') };
    // A value from a later release reads as 'other', which need not be one of the field's choices.
    if (!fields[name] || (result.value === OTHER && !isTouched(entered, name))) return result;
    const { data, error } = parse(name, result.value);
    return error ? { error: issueMessage(t, error.issues[0], result.value, inputs[name]?.show) } : { value: data };
  }

  const valuesOf = (entered) => mapValues(entered, (value, name) => readField(value, name).value ?? null);

  function errorsOf(entered) {
    const own = Object.entries(entered).map(([name, value]) => [name, readField(value, name).error]);
    const all = [...Object.entries(check?.(valuesOf(entered)) ?? {}), ...own].filter(([, message]) => message);
    return all.length ? Object.fromEntries(all) : undefined;
  }

  const api = useForm({
    defaultValues: opened.withDraft,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value }) {
        const errors = errorsOf(value);
        return errors && { form: t('problems.form'), fields: errors };
      },
    },
    onSubmitInvalid({ value }) {
      const errors = errorsOf(value) ?? {};
      [...opened.controls].find(([name]) => errors[name])?.[1]?.focus?.();
    },
    async onSubmit({ value: entered }) {
      const values = valuesOf(entered);
      const changed = Object.fromEntries(Object.entries(values).filter(([name]) => isTouched(entered[name], name)));
      setRefusal(null);
      try {
        const messages = await onSubmit(values, changed);
        if (messages) setRefusal({ entered, messages });
      } catch (failure) {
        const message = reportFailure(t, failure, 'form');
        const field = failure.status === 409 && Object.keys(failure.fields ?? {}).find((name) => name in entered);
        setRefusal(field ? { entered, messages: { [field]: message } } : { message });
      }
    },
  });

  const isDirty = (entered) => Object.entries(entered).some(([name, value]) => isTouched(value, name));
  useFormDraft(draft, { api, isDirty, initial: opened.stored });

  return {
    api,
    refusal,
    valuesOf,
    controls: opened.controls,
    maxima: opened.maxima,
    isDirty,
    submit: () => (api.state.isSubmitting ? undefined : api.handleSubmit()),
    /** Whether the owner has typed or chosen something in a field, as opposed to the form having filled it. */
    isTyped: (name) => Boolean(api.getFieldMeta(name)?.isDirty) && blankAsNull(api.getFieldValue(name)) !== null,
    /** Fills a field with a stored value. */
    fill: (name, value) => api.setFieldValue(name, show(value, name), { dontUpdateMeta: true }),
  };
}

/** The form's values as they would be stored now, with null for any that are not valid yet. */
export const useFormValues = (form) => form.valuesOf(useStore(form.api.store, ({ values }) => values));

export const useFormState = (form, select) => useStore(form.api.store, select);
