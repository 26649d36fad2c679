import { idsIn } from '@pahiya/core/records';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';
import useAskToShare from '../../hooks/photos/useAskToShare';
import usePhotoChanges, { deleteOps } from '../../hooks/photos/usePhotoChanges';
import useViewPhotos from '../../hooks/photos/useViewPhotos';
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
 * A FormField control for one photo (`value` is an id or null) or up to `max` (a list of ids). With `mustShare` a
 * private photo is taken only if its owner shares it; with `offerShare` they are asked, and it is taken either way.
 */
export default function PhotoField({ value, onChange, max = 10, mustShare, offerShare, label, hint, error }) {
  const styles = useStyles();
  const { t } = useTranslation('photos');
  const [askToShare, save, view] = [useAskToShare(), usePhotoChanges(), useViewPhotos()];
  const [isPicking, setPicking] = useState(false);
  const addedHere = useRef(new Set());
  const isMany = Array.isArray(value);
  const ids = idsIn(value);
  const action = t(isMany ? 'field.addMany' : ids.length ? 'field.change' : 'field.add');

  function change(next) {
    onChange(isMany ? next : (next[0] ?? null));
    // A photo that was added here and then taken out would only use up the plan's room.
    save(deleteOps(ids.filter((id) => !next.includes(id) && addedHere.current.delete(id))));
  }

  function open() {
    Keyboard.dismiss();
    setPicking(true);
  }

  async function take(picked, { areNew } = {}) {
    setPicking(false);
    if (areNew) picked.forEach((id) => addedHere.current.add(id));
    const isShared = (mustShare || offerShare) && (await askToShare(picked));
    if (mustShare && !isShared) toast.info(t('field.keptPrivate'));
    else if (picked.length) change(isMany ? [...ids, ...picked] : picked);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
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
        <PhotoPickerSheet
          title={action}
          most={isMany ? max - ids.length : 1}
          taken={ids}
          onPick={take}
          onClose={() => setPicking(false)}
        />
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
