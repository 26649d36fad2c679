import { useFormState } from '../../hooks/useEntryForm';
import Banner from '../Banner';
import Button from '../Button';

/** A form's main button, with why the last try failed above it. */
export default function SubmitButton({ form, ...props }) {
  const isSubmitting = useFormState(form, (state) => state.isSubmitting);
  const message = useFormState(form, ({ errorMap }) => errorMap.onDynamic) ?? form.refusal?.message;
  return (
    <>
      {Boolean(message) && <Banner tone="bad" message={message} />}
      <Button busy={isSubmitting} onPress={form.submit} {...props} />
    </>
  );
}
