import { LANGUAGE_CODES, LANGUAGE_NAMES } from '@pahiya/core/languages';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Chip from '../../components/Chip';
import Logo from '../../components/Logo';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { choose } from '../../components/dialogs';
import VehicleArt from '../../components/garage/VehicleArt';
import { usePreference } from '../../hooks/useServices';
import { radius, Scheme, space, useColors } from '../../theme';

/** With one other language the chip switches to it. With more it offers them. */
function LanguageChip() {
  const { t, i18n } = useTranslation('account');
  const [, setLanguage] = usePreference('language');
  const title = t('settings.language');
  const options = LANGUAGE_CODES.filter((code) => code !== i18n.language).map((code) => ({
    value: code,
    label: LANGUAGE_NAMES[code],
  }));
  const onlyOther = options.length === 1 ? options[0] : null;

  async function change() {
    const code = onlyOther?.value ?? (await choose({ title, options }));
    if (code) await setLanguage(code);
  }

  return <Chip icon={Languages} label={onlyOther?.label ?? title} onPress={change} />;
}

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
        <Row>
          <Logo size={40} />
          <Text role="heading" aria-level={1} variant="title" grow>
            {t('appName')}
          </Text>
          <LanguageChip />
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
