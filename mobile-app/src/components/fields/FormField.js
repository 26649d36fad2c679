import { useField } from '@tanstack/react-form';
import { memo } from 'react';
import TextField from './TextField';

// Submitting marks every field as touched. With the memo, that draws none of them again.
const BoundControl = memo(function BoundControl({ form, name, as: Control = TextField, setValue, onChange, ...props }) {
  function change(value) {
    setValue(value);
    onChange?.(value);
  }
  return <Control ref={(control) => void form.controls.set(name, control)} onChange={change} {...props} />;
});

/** Binds a control (`as`, which takes `value`, `onChange` and `error`) to one field of a useEntryForm form. */
export default function FormField(props) {
  const { form, name } = props;
  form.maxima.set(name, props.max);
  const { state, handleChange } = useField({ form: form.api, name });
  const refused = form.refusal?.entered?.[name] === state.value ? form.refusal?.messages?.[name] : undefined;
  return (
    <BoundControl value={state.value} error={state.meta.errors[0] ?? refused} setValue={handleChange} {...props} />
  );
}
