import { useNavigation } from '@react-navigation/native';
import Fuel from 'lucide-react-native/icons/fuel';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Navigation from 'lucide-react-native/icons/navigation';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import HeroCard from '../../components/HeroCard';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useEarningVehicles } from '../../hooks/ownership/useOwnership';
import { useVehicles } from '../../hooks/useRecords';
import { space } from '../../theme';
import KeptToday from '../earnings/KeptToday';
import MonthSpend from '../expenses/MonthSpend';

const ICONS = { TripStart: Navigation, MaintenanceForm: Wrench, ExpenseForm: ReceiptIndianRupee, Papers: ShieldCheck };

/** The top of Garage: one figure, the job that this person does most, and tiles for the next four. */
export default function DailyJobs() {
  const { t } = useTranslation('garage');
  const navigation = useNavigation();
  const earners = useEarningVehicles();
  const earns = earners.length > 0;
  const ofFuel = { context: useVehicles()[0]?.fuelType };
  const icons = { ...ICONS, FuelForm: ofFuel.context === 'electric' ? Zap : Fuel };
  const tiles = [...(earns ? ['FuelForm', 'TripStart'] : ['TripStart', 'MaintenanceForm']), 'ExpenseForm', 'Papers'];
  const opener = (screen) => () => navigation.navigate(screen);
  return (
    <>
      {earns ? (
        <HeroCard>
          <KeptToday vehicles={earners} />
          <Button icon={IndianRupee} label={t('earnings:addFare')} onPress={opener('EarningForm')} />
        </HeroCard>
      ) : (
        <HeroCard>
          <MonthSpend />
          <Button icon={icons.FuelForm} label={t('expenses:addFuel', ofFuel)} onPress={opener('FuelForm')} />
        </HeroCard>
      )}
      <Row align="stretch">
        {tiles.map((screen) => (
          <Card key={screen} style={styles.tile} onPress={opener(screen)}>
            <Icon icon={icons[screen]} color="link" size={24} />
            <Text variant="tag" align="center" maxFontSizeMultiplier={1.2}>
              {t(screen === 'TripStart' ? 'startTrip' : `tiles.${screen}`, ofFuel)}
            </Text>
          </Card>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: 0 } });
