import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Logo from '../../components/Logo';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import LanguageChips from '../../components/account/LanguageChips';
import VehicleArt from '../../components/garage/VehicleArt';
import { radius, Scheme, space, useColors } from '../../theme';

export default function WelcomeBand({ isCompact }) {
  const { t } = useTranslation('auth');
  const { top } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < 430;

  return (
    <LinearGradient
      colors={useColors().welcome}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.band, { paddingTop: top + space.xl }]}
    >
      <StatusBar style="light" />
      <Scheme value="dark">
        <Row wrap between>
          <Row>
            <Logo size={40} />
            <Text role="heading" aria-level={1} variant="title" grow>
              {t('appName')}
            </Text>
          </Row>
          <Row>
            <LanguageChips />
          </Row>
        </Row>
        {!isCompact && (
          <>
            <Stack gap="sm">
              <Text variant={isNarrow ? 'title' : 'figure'}>{t('promise')}</Text>
              <Text variant="lead">{t('pitch')}</Text>
            </Stack>
            <Row>
              {['bike', 'autoRickshaw', 'car'].map((type) => (
                <VehicleArt key={type} type={type} style={styles.art} />
              ))}
            </Row>
          </>
        )}
      </Scheme>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  band: { gap: space.xxl, padding: space.xl, borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
  art: { flex: 1, height: 78 },
});
