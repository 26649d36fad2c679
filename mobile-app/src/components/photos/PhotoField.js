import { idsIn } from '@pahiya/core/records';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { toast } from '../toast';
import { PickingFor, useRescuedFor } from '../../hooks/photos/useInterruptedPick';
import useViewPhotos from '../../hooks/photos/useViewPhotos';
import { useSave } from '../../hooks/useSave';
import { deleteOps } from '../../libs/photos/photoOps';
import { BORDER, makeStyles, radius, space } from '../../theme';
import FieldFrame from '../fields/FieldFrame';
import Icon from '../Icon';
import Row from '../Row';
import Tappable from '../Tappable';
import Text from '../Text';
import PhotoPickerSheet from './PhotoPickerSheet';
import PhotoTile from './PhotoTile';

const TILE = 90;

/**
 * A FormField control for one photo (`value` is an id or null) or up to `max` (a list of ids). With `consent`, from
 * useConsentToShare, a private photo is taken only if its owner agrees to its being shared.
 */
export default function PhotoField({ value, onChange, max = 10, consent, label, hint, error }) {
  const styles = useStyles();
  const { t } = useTranslation('photos');
  const save = useSave();
  const view = useViewPhotos();
  const [isPicking, setPicking] = useState(false);
  const [tooMany, setTooMany] = useState(null);
  const addedHere = useRef(new Set());
  const isMany = Array.isArray(value);
  const { tables } = useAccount().state.getState();
  // Another person's photos on a shared entry stay on it, unseen.
  const [othersIds] = useState(() => idsIn(value).filter((id) => tables.vehicleMember?.size && !tables.photo?.has(id)));
  const ids = idsIn(value).filter((id) => !othersIds.includes(id));
  const othersNote = ids.length < idsIn(value).length ? t('sharing:entry.othersPhoto') : undefined;
  const action = t(isMany ? 'field.addMany' : ids.length ? 'field.change' : 'field.add');
  const setIds = (next) =>
    onChange(isMany ? [...othersIds, ...next].slice(0, max) : (next.at(-1) ?? othersIds[0] ?? null));

  // Undo comes seconds later, when the field may hold other photos.
  const putBack = useRef(null);
  useEffect(() => {
    putBack.current = (restored) => setIds([...ids, ...restored]);
  });

  function change(next) {
    setIds(next);
    // A photo that was added here and then taken out would only use up the plan's room.
    const erased = ids.filter((id) => !next.includes(id) && addedHere.current.has(id));
    if (!erased.length) return;
    const message = t('erase.done', { count: erased.length });
    save(deleteOps(erased), { message, undoable: true, onUndone: () => putBack.current(erased) });
  }

  function open() {
    Keyboard.dismiss();
    setTooMany(null);
    setPicking(true);
  }

  async function take(picked, { areNew } = {}) {
    setPicking(false);
    if (consent && !(await consent(picked))) return void toast.info(t('field.keptPrivate'));
    if (areNew) picked.forEach((id) => addedHere.current.add(id));
    if (picked.length) change(isMany ? [...ids, ...picked] : picked);
  }

  useRescuedFor(label, (rescued) => take(rescued, { areNew: true }));

  return (
    <FieldFrame label={label} hint={tooMany ?? othersNote ?? hint} error={error}>
      <Row wrap role="group" aria-label={label}>
        {ids.map((id, index) => (
          <PhotoTile
            key={id}
            id={id}
            label={t('photoOf', { place: index + 1, total: ids.length })}
            onPress={() => view(id, ids)}
            corner={{
              icon: X,
              'aria-label': t('field.remove', { place: index + 1 }),
              onPress: () => change(ids.filter((other) => other !== id)),
            }}
            style={styles.tile}
          />
        ))}
        {(!isMany || ids.length < max) && (
          <Tappable onPress={open} style={styles.add}>
            <Icon icon={ImagePlus} color="link" size={22} />
            <Text variant="tag" color="link" align="center">
              {action}
            </Text>
          </Tappable>
        )}
      </Row>
      {isPicking && (
        <PickingFor value={label}>
          <PhotoPickerSheet
            title={action}
            most={isMany ? max - ids.length : 1}
            taken={ids}
            onPick={take}
            onTooMany={setTooMany}
            onClose={() => setPicking(false)}
          />
        </PickingFor>
      )}
    </FieldFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: { width: TILE },
  add: {
    minWidth: TILE,
    minHeight: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.sm,
    borderWidth: BORDER,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
