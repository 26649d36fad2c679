import { needsAttention } from '@pahiya/core/reminders';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../components/Icon';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import useAgenda from '../../hooks/service/useAgenda';
import { radius, space, TINT_OF, useColors } from '../../theme';
import ReadingBanner from './ReadingBanner';
import { STATUS_TONES } from './looks';

/** Garage's one banner: the reminders that are pressing, or else a request for an odometer reading. */
export default function DueBanner() {
  const { t } = useTranslation('service');
  const [navigation, colors] = [useNavigation(), useColors()];
  const pressing = useAgenda().filter(needsAttention);
  if (!pressing.length) return <ReadingBanner />;
  const tone = STATUS_TONES[pressing[0].status];
  return (
    <Tappable
      onPress={() => navigation.navigate('Reminders')}
      style={[styles.banner, { backgroundColor: colors[TINT_OF[tone]] }]}
    >
      <Icon icon={BellRing} color={tone} />
      <Text variant="strong" color={tone} grow>
        {t('reminders.pressing', { count: pressing.length })}
      </Text>
      <Icon icon={ChevronRight} color={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, borderRadius: radius.md },
});
