import { recordsOf } from '@pahiya/core/records';
import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import { useFocusedTables } from '../../hooks/useRecords';

/** The way to earnings, repeating costs and what it costs to own, for those who use them. Anyone has them in a vehicle's menu. */
export default function MoneyLinks({ vehicleId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { earning, repeatingCost, ownership, vehicle } = useFocusedTables();
  const links = [
    earning?.size > 0 && { screen: 'Earnings', icon: IndianRupee, label: t('earnings:title') },
    repeatingCost?.size > 0 && { screen: 'RepeatingCosts', icon: Repeat, label: t('repeatingCosts:title') },
    (vehicle.size > 1 || repeatingCost?.size > 0 || recordsOf(ownership).some(({ purchaseInr }) => purchaseInr)) && {
      screen: 'CostToOwn',
      icon: ChartPie,
      label: t('ownership:cost.link'),
    },
  ].filter(Boolean);
  if (!links.length) return null;
  return (
    <Row wrap style={styles.chips}>
      {links.map(({ screen, ...chip }) => (
        <Chip key={screen} {...chip} onPress={() => navigation.navigate(screen, { vehicleId })} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
