import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Tappable from '../../components/Tappable';
import { makeStyles, radius } from '../../theme';
import ModPicture from './ModPicture';

export default function ModGallery({ mod }) {
  const styles = useStyles();
  const { t } = useTranslation('mods');
  const [picked, setPicked] = useState(null);
  const { imageUrls } = mod;
  const shown = imageUrls.includes(picked) ? picked : imageUrls[0];

  return (
    <Stack gap="sm">
      <ModPicture
        whole
        mod={mod}
        url={shown}
        label={mod.name}
        iconSize={80}
        style={shown ? styles.photo : styles.drawing}
      />
      {imageUrls.length > 1 && (
        <Row wrap role="tablist" gap="xs">
          {imageUrls.map((url, index) => (
            <Tappable
              key={url}
              role="tab"
              aria-selected={url === shown}
              aria-label={t('imageNumber', { number: index + 1 })}
              onPress={() => setPicked(url)}
              style={[styles.frame, url === shown && styles.picked]}
            >
              <ModPicture mod={mod} url={url} iconSize={20} style={styles.thumbnail} />
            </Tappable>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  photo: { aspectRatio: 4 / 3, borderRadius: radius.lg },
  drawing: { aspectRatio: 2.2, borderRadius: radius.lg },
  frame: { padding: 2, borderWidth: 2, borderRadius: radius.md, borderColor: colors.page },
  picked: { borderColor: colors.outline },
  thumbnail: { width: 48, height: 48 },
}));
