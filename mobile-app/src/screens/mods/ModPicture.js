import { Image } from 'expo-image';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import { API_URL } from '../../constants/addresses';
import { makeStyles, radius } from '../../theme';
import { CATEGORY_ICONS } from './categoryIcons';

/** One of a mod's images, or its category's drawing until there is one to show. `whole` leaves the image uncropped. */
export default function ModPicture({ mod, url = mod.imageUrls[0], whole, iconSize = 44, label, style }) {
  const styles = useStyles();
  const [loadedUrl, setLoadedUrl] = useState(null);
  const [failedUrl, setFailedUrl] = useState(null);
  return (
    <View style={[styles.ground, style]}>
      {loadedUrl !== url && <Icon icon={CATEGORY_ICONS[mod.category] ?? Sparkles} color="link" size={iconSize} />}
      {Boolean(url) && url !== failedUrl && (
        <Image
          source={{ uri: `${API_URL}${url}?size=${whole ? 'display' : 'thumb'}` }}
          recyclingKey={url}
          contentFit={whole ? 'contain' : 'cover'}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          onLoad={() => setLoadedUrl(url)}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
}));
