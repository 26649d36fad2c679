import { findCity, placeIn, searchCities, searchStates } from '@pahiya/core/regions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormField from '../../components/fields/FormField';
import SuggestField from '../../components/fields/SuggestField';

/**
 * A form's `city` and `state`, in the owner's language: the server stores them under their listed names.
 * A listed city brings its state; any other town may be typed.
 */
export default function PlaceFields({ form }) {
  const { t, i18n } = useTranslation('garage');
  const [firstState] = useState(() => form.api.getFieldValue('state'));

  const shown = (place) => placeIn(i18n.language, place);
  const suggestStates = (text) =>
    searchStates(text, text.trim() ? 4 : Infinity).map(({ name }) => ({ value: shown({ state: name }).state }));
  const suggestCities = (text) =>
    (text.trim() ? searchCities(text, 4) : []).map(({ name, state }) => {
      const place = shown({ city: name, state });
      return { value: place.city, label: `${place.city}, ${place.state}`, state };
    });
  const takeStateOf = ({ state }) => form.fill('state', shown({ state }).state);

  // An unlisted town's name may begin with a listed city's, whose state must not stay behind.
  function fillState(text) {
    if (form.isTyped('state')) return;
    const city = text.trim() && findCity(text);
    if (city) takeStateOf(city);
    else form.fill('state', firstState);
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
