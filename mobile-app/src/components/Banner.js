import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement';
import { radius, space, TINT_OF, useColors } from '../theme';
import Icon from './Icon';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const ICONS = { good: CircleCheck, due: CircleAlert, bad: CircleAlert, link: Info, quiet: Info };

/** A message on its tone's tint, with any buttons under it as `children`. */
export default function Banner({ tone = 'due', icon = ICONS[tone], title, message, children }) {
  const ground = { backgroundColor: useColors()[TINT_OF[tone]] };
  const isAlert = tone === 'bad';
  useAnnouncement(isAlert && (message || title));
  return (
    <Stack
      role={isAlert ? 'alert' : 'status'}
      aria-live={isAlert ? undefined : 'polite'}
      gap="sm"
      style={[styles.banner, ground]}
    >
      <Row gap="md" align="flex-start">
        <Icon icon={icon} color={tone} />
        <Stack gap="none" grow>
          {Boolean(title) && (
            <Text variant="strong" color={tone}>
              {title}
            </Text>
          )}
          {Boolean(message) && <Text color={tone}>{message}</Text>}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ banner: { padding: space.md, borderRadius: radius.md } });
