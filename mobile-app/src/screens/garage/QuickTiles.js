import { useNavigation } from '@react-navigation/native';
import Fuel from 'lucide-react-native/icons/fuel';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useVehicles } from '../../hooks/useRecords';
import { space } from '../../theme';

const TILES = { FuelForm: Fuel, MaintenanceForm: Wrench, ExpenseForm: ReceiptIndianRupee, Papers: ShieldCheck };

export default function QuickTiles() {
  const { t } = useTranslation('garage');
  const navigation = useNavigation();
  const fuelType = useVehicles()[0]?.fuelType;
  const tiles = fuelType === 'electric' ? { ...TILES, FuelForm: Zap } : TILES;
  return (
    <Row align="stretch">
      {Object.entries(tiles).map(([screen, icon]) => (
        <Card key={screen} style={styles.tile} onPress={() => navigation.navigate(screen)}>
          <Icon icon={icon} color="link" size={24} />
          <Text variant="tag" align="center" maxFontSizeMultiplier={1.2}>
            {t(`tiles.${screen}`, { context: fuelType })}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: 0 } });
