import { hasRtoCaution, isEnginePart } from '@pahiya/core/mods';
import Field from '../../components/Field';

const TRAITS = {
  rtoCaution: { label: 'RTO caution', hint: 'For a part that can draw a fine or need approval.', judge: hasRtoCaution },
  needsEngine: { label: 'Needs an engine', hint: 'It then comes last for electric vehicles.', judge: isEnginePart },
};

/** Each trait is true, false, or null to leave it to the name. The choice says what that would give. */
export default function TraitFields({ form: { draft, set } }) {
  const { name, category } = draft;
  return (
    <div className="grid gap-3 sm:grid-cols-2">
      {Object.entries(TRAITS).map(([trait, { judge, ...words }]) => (
        <Field
          key={trait}
          {...words}
          options={{ null: `Automatic (${judge({ name, category }) ? 'yes' : 'no'})`, true: 'Yes', false: 'No' }}
          value={String(draft[trait])}
          onChange={(value) => set(trait, JSON.parse(value))}
        />
      ))}
    </div>
  );
}
