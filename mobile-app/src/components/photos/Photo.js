import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';
import usePhotoSource from '../../hooks/photos/usePhotoSource';
import { makeStyles } from '../../theme';
import Icon from '../Icon';

/**
 * One's own photo, or another person's shared one, at `size` 'thumb' or 'display'. `style` gives it its shape.
 * `fallback` shows in place of one that cannot be had. With no `label` it is decoration.
 */
export default function Photo({ id, size = 'thumb', style, ...props }) {
  const styles = useStyles();
  const { source, isMissing, isOwn, onError } = usePhotoSource(id, size);
  const { label, fit = 'cover', fallback = <Icon icon={ImageOff} color="quiet" />, onLoad } = props;
  // With no network, the small copy may still be on this device.
  if (isMissing && isOwn && size === 'display') return <Photo id={id} style={style} {...props} />;

  return (
    <View style={[styles.frame, style]}>
      {isMissing && fallback}
      {source && (
        <Image
          testID={`photo-${id}`}
          source={source}
          recyclingKey={id}
          contentFit={fit}
          cachePolicy={isOwn ? 'memory-disk' : 'memory'}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          draggable={false}
          loading="eager"
          onLoad={onLoad}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.hairline },
}));
