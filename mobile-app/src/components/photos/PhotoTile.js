import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { radius, TARGET } from '../../theme';
import Tappable from '../Tappable';
import Photo from './Photo';
import PhotoMark from './PhotoMark';
import UploadMark from './UploadMark';

/**
 * A square photo to tap. With `isSelected` true or false it is a checkbox. Otherwise `corner` may put a second
 * control on it: `{ icon, ground }` as for PhotoMark, and the props of a Tappable.
 */
export default function PhotoTile({ id, label, isSelected, corner, style, ...props }) {
  const isChoice = isSelected !== undefined;
  const { icon, ground, ...control } = corner ?? {};
  return (
    <View style={[styles.tile, style]}>
      <Tappable
        role={isChoice ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={label}
        style={StyleSheet.absoluteFill}
        {...props}
      >
        <Photo id={id} style={[styles.photo, isSelected && styles.selected]} />
        {isChoice && (
          <View style={styles.corner}>{isSelected ? <PhotoMark icon={Check} ground="action" /> : <PhotoMark />}</View>
        )}
      </Tappable>
      {corner && !isChoice && (
        <Tappable style={styles.corner} {...control}>
          <PhotoMark icon={icon} ground={ground} />
        </Tappable>
      )}
      <UploadMark id={id} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1 },
  photo: { flex: 1, borderRadius: radius.sm },
  selected: { transform: [{ scale: 0.88 }] },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
