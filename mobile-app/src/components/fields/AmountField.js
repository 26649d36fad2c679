import { useImperativeHandle, useRef } from 'react';
import { Pressable, TextInput } from 'react-native';
import Card from '../Card';
import Text from '../Text';
import useAnnouncement from '../../hooks/useAnnouncement';
import { makeStyles, TYPE, useColors } from '../../theme';

// An input cannot take the width of its text, and the ₹ must stay beside the digits, so the width is reckoned in ems.
const emsOf = (text) => [...text].reduce((ems, character) => ems + (/[.,\s]/.test(character) ? 0.32 : 0.66), 0.15);

/**
 * Rupees, or some other `unit`, as one big figure, with anything that follows from it under it as `children`.
 * While it is empty it shows the figure that was `workedOut` for it.
 */
export default function AmountField({ ref, label, value, workedOut, unit, onChange, error, autoFocus, children }) {
  const styles = useStyles();
  const colors = useColors();
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);
  useAnnouncement(error && `${label}: ${error}`);
  const placeholder = workedOut || '0';
  const ems = emsOf(value || placeholder);
  const variant = ems < 4 ? 'giant' : ems < 6.8 ? 'figure' : 'title';

  return (
    <Card style={[styles.card, error && styles.refused]}>
      <Text variant="label" color="quiet" align="center">
        {label}
      </Text>
      <Pressable accessible={false} tabIndex={-1} onPress={() => input.current.focus()} style={styles.figure}>
        {!unit && (
          <Text aria-hidden variant={variant} allowFontScaling={false} style={styles.sign}>
            ₹
          </Text>
        )}
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="decimal"
          autoComplete="off"
          autoFocus={autoFocus}
          allowFontScaling={false}
          placeholder={placeholder}
          placeholderTextColor={workedOut ? colors.quiet : colors.fieldBorder}
          cursorColor={colors.outline}
          value={value ?? ''}
          onChangeText={onChange}
          style={[{ ...TYPE[variant], lineHeight: undefined, width: ems * TYPE[variant].fontSize }, styles.input]}
        />
        {Boolean(unit) && (
          <Text aria-hidden variant="title" color="quiet" allowFontScaling={false} style={styles.sign}>
            {unit}
          </Text>
        )}
      </Pressable>
      {Boolean(error) && (
        <Text role="alert" variant="tag" color="bad" align="center">
          {error}
        </Text>
      )}
      {children}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: 0, borderColor: colors.outline },
  refused: { borderColor: colors.bad },
  figure: { minHeight: 72, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  sign: { flexShrink: 0 },
  input: {
    flexShrink: 1,
    alignSelf: 'stretch',
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
