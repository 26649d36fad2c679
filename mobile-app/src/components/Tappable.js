import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It dims while pressed. */
export default function Tappable({ role = 'button', style, disabled, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.5 } });
