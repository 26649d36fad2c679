import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../hooks/useRecords';
import { makeStyles, radius } from '../../theme';
import Text from '../Text';
import Photo from './Photo';

/** A person's photo, or the first letter of their name. */
export default function Avatar({ user, size = 40 }) {
  const styles = useStyles();
  const { handle, displayName, avatarPhotoId } = user;
  const isUnshared = useRecord('photo', avatarPhotoId)?.isShared === false;
  const [letter] = /[\p{L}\p{N}]/u.exec([displayName, handle].join('').toUpperCase()) ?? '·';
  const initial = (
    <Text variant="name" color="link" allowFontScaling={false} style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}>
      {letter}
    </Text>
  );

  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {avatarPhotoId && !isUnshared ? (
        <Photo id={avatarPhotoId} fallback={initial} style={[StyleSheet.absoluteFill, styles.disc]} />
      ) : (
        initial
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full, backgroundColor: colors.tint },
}));
