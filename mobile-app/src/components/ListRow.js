import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Stack from './Stack';
import Tappable from './Tappable';
import Text from './Text';

/** An `icon` (or any `leading`), a title over a subtitle, and `trailing`: a chevron by default if it can be tapped. */
export default function ListRow({ icon, tone, leading, title, subtitle, trailing, ...props }) {
  const Frame = props.onPress ? Tappable : View;
  return (
    <Frame style={styles.row} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Stack gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="quiet" numberOfLines={4}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing === undefined ? props.onPress && <Icon icon={ChevronRight} color="quiet" /> : trailing}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm + 2 },
});
