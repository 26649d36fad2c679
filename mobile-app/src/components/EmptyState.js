import { StyleSheet } from 'react-native';
import { space } from '../theme';
import IconTile from './IconTile';
import Stack from './Stack';
import Text from './Text';

/** An `icon` or other `art`, a few words, and the next step as `children`. */
export default function EmptyState({ icon, art, title, message, children }) {
  return (
    <Stack gap="lg" style={styles.state}>
      <Stack gap="sm" align="center">
        {art ?? <IconTile icon={icon} size={64} />}
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="quiet" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ state: { paddingVertical: space.xxl, paddingHorizontal: space.lg } });
