import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useColors } from '../theme';

export default function Loading() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} size="large" color={useColors().action} style={styles.loading} />;
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: space.xxl } });
