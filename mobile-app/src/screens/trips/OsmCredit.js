import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { TARGET } from '../../theme';

const LICENCE_URL = 'https://www.openstreetmap.org/copyright';

/** Credits OpenStreetMap if any of the places came from it. */
export default function OsmCredit({ places }) {
  const { t } = useTranslation('trips');
  const { openInBrowser } = useServices();
  if (!places.some(({ placeRef }) => placeRef)) return null;
  return (
    <Tappable role="link" style={styles.credit} onPress={() => openInBrowser(LICENCE_URL)}>
      <Text variant="small" color="quiet">
        {t('places.credit')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({ credit: { minHeight: TARGET, alignSelf: 'flex-start', justifyContent: 'center' } });
