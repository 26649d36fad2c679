import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fitsVehicle } from '@pahiya/core/mods';
import Button from '../../components/Button';
import SearchField from '../../components/fields/SearchField';
import QueryState from '../../components/QueryState';
import RowCard from '../../components/RowCard';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useMods } from '../../hooks/mods/useMods';
import { useWishlist } from '../../hooks/mods/useWishlist';
import useSettled from '../../hooks/useSettled';
import ModRow from './ModRow';

const SHOWN = 6;

/** Searches the mods that fit a vehicle. Until something is typed, those on the wishlist come first. */
export default function ModPickerSheet({ vehicle, onPick, onClose }) {
  const { t } = useTranslation('mods');
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());
  const query = useMods({ vehicle, q, limit: SHOWN });
  const wishes = useWishlist().data ?? [];
  const wishedById = new Map(wishes.map(({ mod }) => [mod.id, mod]));
  const wished = q ? [] : [...wishedById.values()].filter((mod) => !vehicle || fitsVehicle(mod, vehicle));
  const others = (query.data ?? []).filter((mod) => !wished.some(({ id }) => id === mod.id));
  const mods = [...wished, ...others].slice(0, SHOWN);

  return (
    <Sheet title={t('field.pick')} onClose={onClose}>
      <SearchField label={t('searchMods')} value={typed} onChange={setTyped} />
      <QueryState query={query}>
        {mods.length ? (
          <RowCard>
            {mods.map((mod) => (
              <ModRow
                key={mod.id}
                mod={mod}
                note={wished.includes(mod) && t('field.wished')}
                onPress={() => onPick(mod)}
              />
            ))}
          </RowCard>
        ) : (
          <Text color="quiet">{t('field.none')}</Text>
        )}
      </QueryState>
      <Button kind="plain" label={t('cancel')} onPress={onClose} />
    </Sheet>
  );
}
