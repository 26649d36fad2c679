import { findCity, findState, searchCities, searchStates } from '@pahiya/core/regions';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/fields/FormField';
import SuggestField from '../../components/fields/SuggestField';

/** A form's `city` and `state`. A listed city brings its state; any other town may be typed. */
export default function PlaceFields({ form }) {
  const { t, i18n } = useTranslation('garage');

  const stateName = (name) => (i18n.language === 'hi' ? findState(name).hindiName : name);
  const suggestStates = (text) =>
    searchStates(text, text.trim() ? 4 : Infinity).map(({ name }) => ({ value: stateName(name) }));
  const suggestCities = (text) =>
    (text.trim() ? searchCities(text, 4) : []).map(({ name, state }) => ({
      value: name,
      label: `${name}, ${stateName(state)}`,
      state,
    }));
  const takeStateOf = ({ state }) => form.fill('state', stateName(state));

  function fillState(text) {
    const city = text.trim() && !form.isTyped('state') && findCity(text);
    if (city) takeStateOf(city);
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
        onPick={takeStateOf}
      />
      <FormField form={form} name="state" as={SuggestField} label={t('profile.state')} suggest={suggestStates} />
    </>
  );
}
