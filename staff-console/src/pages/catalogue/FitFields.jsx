import { findMake, findModel, searchMakes, searchModels } from '@pahiya/core/catalogue';
import { TYPE_NAMES } from '@pahiya/core/mods';
import Field from '../../components/Field';

const SUGGESTIONS = 60;
const UNLISTED = 'Not in our list, so check the spelling.';

export default function FitFields({ bind, fit: { vehicleType: type, make, model } }) {
  const models = searchModels('', { make, type }, SUGGESTIONS).map((one) => one.model);
  return (
    <>
      <Field label="Vehicle type" options={{ '': 'Choose', ...TYPE_NAMES }} {...bind('vehicleType')} />
      <Field
        label="Make"
        placeholder="Any"
        suggestions={searchMakes('', type, SUGGESTIONS)}
        hint={make && !findMake(make) && UNLISTED}
        {...bind('make')}
      />
      <Field
        label="Model"
        placeholder="Any"
        suggestions={[...new Set(models)]}
        hint={make && model && !findModel(make, model) && UNLISTED}
        {...bind('model')}
      />
    </>
  );
}
