import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatPriceRange, lacksEngineFor, oftenDrawsFines, suitsVehicle } from '@pahiya/core/mods';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useVehicles } from '../../hooks/useRecords';
import { makeStyles, radius, space } from '../../theme';
import ModPicture from './ModPicture';
import WishButton from './WishButton';

/** `candidates` are the vehicles that the list is for. Among two of one type, "your car" would not say which. */
function badgeFor(t, mod, fitted, candidates) {
  if (!fitted) {
    const types = new Set(mod.fits.map(({ vehicleType }) => t(`vehicleTypes.${vehicleType}`)));
    return { tone: 'quiet', label: [...types].join(' · ') };
  }
  if (lacksEngineFor(fitted, mod)) return { tone: 'quiet', label: t('electric.badge') };
  if (oftenDrawsFines(mod)) return { tone: 'due', label: t('checkRules') };
  const hasSeveral = candidates.filter(({ type }) => type === fitted.type).length > 1;
  return { label: t(`fitsYour.${hasSeveral ? 'model' : fitted.type}`, { model: fitted.model }) };
}

export default function ModCard({ mod, vehicle }) {
  const styles = useStyles();
  const { t } = useTranslation('mods');
  const navigation = useNavigation();
  const vehicles = useVehicles();
  const fitted = vehicle ?? vehicles.find((one) => suitsVehicle(mod, one));
  const open = () => navigation.navigate('ModDetail', { id: mod.id, ...(fitted && { vehicleId: fitted.id }) });

  return (
    <View style={styles.cell}>
      <Card onPress={open} style={styles.card}>
        <ModPicture mod={mod} style={styles.picture} />
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={3}>
            {mod.name}
          </Text>
          <Text variant="name" style={styles.price}>
            {formatPriceRange(mod)}
          </Text>
        </View>
        <Badge {...badgeFor(t, mod, fitted, vehicle ? [vehicle] : vehicles)} />
      </Card>
      <View style={styles.wish}>
        {mod.imageUrls.length > 0 && <View style={styles.disc} />}
        <WishButton mod={mod} vehicleId={fitted?.id} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: { flex: 1 },
  card: { flexGrow: 1, gap: space.xs, padding: space.sm },
  picture: { aspectRatio: 1.45, marginBottom: space.xs },
  words: { flexGrow: 1 },
  price: { fontSize: 14 },
  wish: { position: 'absolute', top: space.sm, right: space.sm },
  disc: { position: 'absolute', inset: space.xs, borderRadius: radius.full, backgroundColor: colors.card },
}));
