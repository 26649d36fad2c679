import { useContext, useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import useFieldStyles from '../../hooks/useFieldStyles';
import { useColors } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import FieldFrame from './FieldFrame';
import { Scroller } from './FieldScroll';

/** Takes TextInput's props, such as `inputMode="decimal"`. `unlabelled` keeps the label for screen readers only. */
export default function TextField({
  label,
  unlabelled,
  required,
  hint,
  error,
  grow,
  icon,
  prefix,
  unit,
  value,
  onChange,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const styles = useFieldStyles();
  const colors = useColors();
  const scroller = useContext(Scroller);
  const box = useRef(null);
  const [isFocused, setFocused] = useState(false);
  useEffect(() => (isFocused ? scroller?.follow(box.current) : undefined), [isFocused, scroller]);
  const focusTo = (focused, tell) => () => {
    setFocused(focused);
    tell?.();
  };

  return (
    <FieldFrame label={unlabelled ? null : label} required={required} hint={hint} error={error} grow={grow}>
      <View ref={box} style={[styles.box, isFocused && styles.focused, error && styles.refused]}>
        {icon && <Icon icon={icon} color="quiet" />}
        {Boolean(prefix) && (
          <Text variant="lead" color="quiet">
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={focusTo(true, onFocus)}
          onBlur={focusTo(false, onBlur)}
          placeholderTextColor={colors.quiet}
          cursorColor={colors.outline}
          maxFontSizeMultiplier={1.6}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {Boolean(unit) && (
          <Text variant="small" color="quiet">
            {unit}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}
