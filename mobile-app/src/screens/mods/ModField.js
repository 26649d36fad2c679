import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FieldFrame from '../../components/fields/FieldFrame';
import LinkedMod from './LinkedMod';
import ModPickerSheet from './ModPickerSheet';

/** A FormField control whose value is the id of a catalogue mod, or null. `onPick` also gets the mod itself. */
export default function ModField({ value, onChange, vehicle, onPick, label, error }) {
  const { t } = useTranslation('mods');
  const [isPicking, setPicking] = useState(false);

  function pick(mod) {
    setPicking(false);
    onChange(mod.id);
    onPick?.(mod);
  }

  return (
    <FieldFrame label={label} error={error}>
      {value ? (
        <LinkedMod id={value} onUnlink={() => onChange(null)} />
      ) : (
        <Button small kind="outline" icon={Sparkles} label={t('field.pick')} onPress={() => setPicking(true)} />
      )}
      {isPicking && <ModPickerSheet vehicle={vehicle} onPick={pick} onClose={() => setPicking(false)} />}
    </FieldFrame>
  );
}
