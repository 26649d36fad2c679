import { ActivityIndicator } from 'react-native';
import useBusy from '../hooks/useBusy';
import useSettled from '../hooks/useSettled';
import { BORDER, makeStyles, radius, space, TARGET, useColors } from '../theme';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

const INK = { primary: 'onAction', outline: 'link', plain: 'text', danger: 'bad', link: 'link' };

/** `kind` is a key of INK. While an async `onPress` runs, the button shows it and takes no second tap. */
export default function Button({ label, icon, kind = 'primary', small, grow, busy, disabled, onPress, ...props }) {
  const styles = useStyles();
  const colors = useColors();
  const [isRunning, press] = useBusy(onPress);
  const isBusy = Boolean(busy) || isRunning;
  // Most work is over before a spinner could be seen. Until then the button is only dimmed.
  const isSlow = useSettled(isBusy) && isBusy;
  const isSmall = small || kind === 'link';
  return (
    <Tappable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={press}
      style={[
        styles.button,
        isSmall && styles.small,
        styles[kind],
        kind === 'primary' && !small && styles.glow,
        grow && styles.grow,
      ]}
      {...props}
    >
      {isSlow ? (
        <ActivityIndicator aria-hidden color={colors[INK[kind]]} />
      ) : (
        icon && <Icon icon={icon} color={INK[kind]} size={18} />
      )}
      <Text variant={isSmall ? 'strong' : 'action'} color={INK[kind]} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    borderWidth: BORDER,
  },
  small: { minHeight: TARGET, minWidth: TARGET },
  grow: { flex: 1, paddingHorizontal: space.xs },
  glow: { boxShadow: `0 5px 12px ${colors.glow}` },
  primary: { backgroundColor: colors.action, borderColor: colors.action },
  outline: { borderColor: colors.outline },
  plain: { borderColor: colors.fieldBorder },
  danger: { borderColor: colors.bad },
  link: { borderWidth: 0, paddingHorizontal: 0 },
}));
