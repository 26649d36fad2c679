import { useState } from 'react';
import { PRICED_FUELS } from '@pahiya/core/prices';
import { readPlace, readPrice } from '@pahiya/core/priceSheets';
import { searchCities, STATES } from '@pahiya/core/regions';
import { api } from '../../api/client';
import Field from '../../components/Field';
import ReasonDialog from '../../components/ReasonDialog';

const STATE_OPTIONS = { '': 'Choose…', ...Object.fromEntries(STATES.map(({ name }) => [name, name])) };

/** Adds prices for a place, or edits those of one that has some. */
export default function PriceDialog({ place, onClose }) {
  const isNew = !place.prices.length;
  const stored = Object.fromEntries(place.prices.map(({ fuelType, pricePerUnit }) => [fuelType, String(pricePerUnit)]));
  const [typed, setTyped] = useState({ state: place.state, city: place.city });
  const [wasTried, setTried] = useState(false);
  const bind = (field) => ({
    value: typed[field] ?? stored[field] ?? '',
    onChange: (value) => setTyped({ ...typed, [field]: value }),
  });

  const where = readPlace(typed);
  // Only what was typed is sent, so that the other fuels keep their dates.
  const touched = Object.keys(PRICED_FUELS).filter((fuel) => typed[fuel] || (fuel in typed && fuel in stored));
  const read = Object.fromEntries(touched.map((fuel) => [fuel, readPrice(fuel, typed[fuel].trim())]));
  const cities = searchCities(typed.city, 200).filter(({ state }) => !typed.state || state === typed.state);

  async function save(reason) {
    setTried(true);
    if (where.error || touched.some((fuel) => read[fuel].error)) throw new Error('Check the marked fields.');
    if (!touched.length) throw new Error('Type at least one price.');
    const prices = Object.fromEntries(touched.map((fuel) => [fuel, read[fuel].value]));
    await api.patch('/staff/fuel-prices', { state: where.value.state, city: where.value.city, prices, reason });
  }

  return (
    <ReasonDialog
      title={isNew ? 'Add prices' : `Prices in ${place.city || place.state}`}
      message={`A price that you type is dated today.${isNew ? '' : ' Empty one to remove it.'}`}
      action="Save prices"
      reasons={['Prices changed', 'Correcting a mistake']}
      run={save}
      onClose={onClose}
    >
      {isNew && (
        <div className="grid gap-3 sm:grid-cols-2">
          <Field label="State" options={STATE_OPTIONS} error={wasTried && where.error} {...bind('state')} />
          <Field
            label="City"
            maxLength={80}
            hint={
              where.value?.isListed === false ? 'Not in our list: check the spelling.' : 'Empty for the whole state.'
            }
            suggestions={[...new Set(cities.map(({ name }) => name))].slice(0, 10)}
            {...bind('city')}
          />
        </div>
      )}
      <div className="grid grid-cols-2 gap-3">
        {Object.entries(PRICED_FUELS).map(([fuel, { name, unit }]) => (
          <Field
            key={fuel}
            label={name}
            inputMode="decimal"
            placeholder={`₹ a ${unit}`}
            error={wasTried && read[fuel]?.error}
            {...bind(fuel)}
          />
        ))}
      </div>
    </ReasonDialog>
  );
}
