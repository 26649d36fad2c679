import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Logo from '../../components/Logo';

/** `problem` is 'elsewhere' (another tab owns the store) or 'failed'. */
export default function LaunchProblemScreen({ problem, onRetry }) {
  const { t } = useTranslation('auth');
  return (
    <View style={styles.screen}>
      <EmptyState art={<Logo size={64} />} title={t(`${problem}.title`)} message={t(`${problem}.message`)}>
        <Button label={t(`${problem}.action`)} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
