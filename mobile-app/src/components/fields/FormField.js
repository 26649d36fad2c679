import { useField } from '@tanstack/react-form';
import TextField from './TextField';

/** Binds a control (`as`, which takes `value`, `onChange` and `error`) to one field of a useEntryForm form. */
export default function FormField({ form, name, as: Control = TextField, onChange, ...props }) {
  const { state, handleChange } = useField({ form: form.api, name });
  const refused = form.refusal?.entered?.[name] === state.value ? form.refusal?.messages?.[name] : undefined;

  function change(value) {
    handleChange(value);
    onChange?.(value);
  }

  return (
    <Control
      ref={(control) => void form.controls.set(name, control)}
      value={state.value}
      error={state.meta.errors[0] ?? refused}
      onChange={change}
      {...props}
    />
  );
}
