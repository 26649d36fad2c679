import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Loading from '../../components/Loading';
import Photo from '../../components/photos/Photo';
import { useRecord } from '../../hooks/useRecords';
import { makeStyles } from '../../theme';

export default function PhotoPage({ id, label, onShape }) {
  const styles = useStyles();
  const { t } = useTranslation('photos');
  const own = useRecord('photo', id);
  const [isLoaded, setLoaded] = useState(false);

  function onLoad({ source }) {
    setLoaded(true);
    onShape(source);
  }

  const cause = own ? (own.blobUrl ? 'offline' : 'elsewhere') : 'gone';
  const missing = (
    <View style={styles.missing}>
      <EmptyState icon={ImageOff} title={t('viewer.missing.title')} message={t(`viewer.missing.${cause}`)} />
    </View>
  );
  return (
    <>
      {!isLoaded && <Loading />}
      <Photo
        {...{ id, label, onLoad }}
        size="display"
        fit="contain"
        fallback={missing}
        style={[StyleSheet.absoluteFill, styles.photo]}
      />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  photo: { backgroundColor: 'transparent' },
  missing: { backgroundColor: colors.page },
}));
