import { StyleSheet } from 'react-native';
import RowCard from '../../components/RowCard';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { space } from '../../theme';

export default function SettingsGroup({ title, children }) {
  return (
    <Stack gap="sm" style={styles.group}>
      <Text role="heading" aria-level={2} variant="label" color="quiet">
        {title}
      </Text>
      <RowCard>{children}</RowCard>
    </Stack>
  );
}

const styles = StyleSheet.create({ group: { marginTop: space.xs } });
