import { View } from 'react-native';
import { BORDER, makeStyles, radius, space, TARGET } from '../theme';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

export default function Chip({ label, icon, trailingIcon, selected, grow, ...props }) {
  const styles = useStyles();
  const color = selected ? 'onAction' : 'text';
  return (
    <Tappable style={[styles.target, grow && styles.grow]} {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="strong" color={color} numberOfLines={1}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', flexShrink: 1, justifyContent: 'center' },
  grow: { flexGrow: 1 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
    borderWidth: BORDER,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
}));
