import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useViewPhotos from '../../hooks/photos/useViewPhotos';
import { makeStyles, radius } from '../../theme';
import Row from '../Row';
import Tappable from '../Tappable';
import Text from '../Text';
import Photo from './Photo';
import UploadMark from './UploadMark';

const MOST_SHOWN = 3;

/** A record's or a post's photos in one row, the last saying how many more there are. A tap opens the viewer. */
export default function PhotoStrip({ ids }) {
  const styles = useStyles();
  const { t } = useTranslation('photos');
  const view = useViewPhotos();
  if (!ids?.length) return null;
  const isAlone = ids.length === 1;

  return (
    <Row gap="xs">
      {ids.slice(0, MOST_SHOWN).map((id, index) => (
        <Tappable
          key={index}
          aria-label={t('photoOf', { place: index + 1, total: ids.length })}
          onPress={() => view(id, ids)}
          style={[styles.tile, isAlone && styles.wide]}
        >
          <Photo id={id} size={isAlone ? 'display' : 'thumb'} style={StyleSheet.absoluteFill} />
          {index === MOST_SHOWN - 1 && ids.length > MOST_SHOWN && (
            <View style={styles.more}>
              <Text variant="title" color="knob">{`+${ids.length - MOST_SHOWN}`}</Text>
            </View>
          )}
          <UploadMark id={id} />
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: { flex: 1, aspectRatio: 1, overflow: 'hidden', borderRadius: radius.sm },
  wide: { aspectRatio: 16 / 10 },
  more: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));
