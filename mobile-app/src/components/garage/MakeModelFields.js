import { searchMakes, searchModels } from '@pahiya/core/catalogue';
import { vehicleName } from '@pahiya/core/vehicles';
import { useTranslation } from 'react-i18next';
import { useFormState } from '../../hooks/useEntryForm';
import FormField from '../fields/FormField';
import SuggestField from '../fields/SuggestField';

/** Matches among the chosen type of vehicle, or else among all: people type "Activa" before they tap Bike. */
function preferring(type, search) {
  const found = search(type);
  return found.length ? found : search(undefined);
}

/** A form's `make` and `model`: free text, with suggestions. `onPickModel` hears of `{ make, model, type }`. */
export default function MakeModelFields({ form, type, required, onChange, onPickModel }) {
  const { t } = useTranslation('garage');
  const make = useFormState(form, ({ values }) => values.make?.trim());

  const suggestMakes = (text) => preferring(type, (kind) => searchMakes(text, kind)).map((value) => ({ value }));

  const suggestModels = (text) =>
    preferring(type, (kind) => searchModels(text, { make, type: kind })).map((listed) => ({
      listed,
      value: listed.model,
      label: make ? listed.model : vehicleName(listed),
    }));

  function pickModel({ listed }) {
    form.api.setFieldValue('make', listed.make);
    onPickModel?.(listed);
  }

  const shared = { form, required, onChange, as: SuggestField };
  return (
    <>
      <FormField {...shared} name="make" label={t('fields.make')} suggest={suggestMakes} />
      <FormField {...shared} name="model" label={t('fields.model')} suggest={suggestModels} onPick={pickModel} />
    </>
  );
}
