import { findCity, searchCities, searchStates } from '@pahiya/core/regions';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/fields/FormField';
import SuggestField from '../../components/fields/SuggestField';

const suggestCities = (text) =>
  text.trim()
    ? searchCities(text, 4).map(({ name, state }) => ({ value: name, label: `${name}, ${state}`, state }))
    : [];

/** A form's `city` and `state`. A listed city brings its state; any other town may be typed. */
export default function PlaceFields({ form }) {
  const { t, i18n } = useTranslation('garage');

  const suggestStates = (text) =>
    searchStates(text, text.trim() ? 4 : Infinity).map(({ name, hindiName }) => ({
      value: name,
      label: i18n.language === 'hi' ? hindiName : name,
    }));

  function fillState(text) {
    const city = text.trim() && !form.isTyped('state') && findCity(text);
    if (city) form.fill('state', city.state);
  }

  return (
    <>
      <FormField
        form={form}
        name="city"
        as={SuggestField}
        label={t('profile.city')}
        hint={t('profile.cityHint')}
        suggest={suggestCities}
        onChange={fillState}
        onPick={({ state }) => form.fill('state', state)}
      />
      <FormField form={form} name="state" as={SuggestField} label={t('profile.state')} suggest={suggestStates} />
    </>
  );
}
