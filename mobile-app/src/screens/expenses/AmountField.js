import { useImperativeHandle, useRef } from 'react';
import { Pressable, TextInput } from 'react-native';
import Card from '../../components/Card';
import Text from '../../components/Text';
import useAnnouncement from '../../hooks/useAnnouncement';
import { makeStyles, TYPE, useColors } from '../../theme';

// An input cannot take the width of its text, and the ₹ must stay beside the digits, so the width is reckoned in ems.
const emsOf = (text) => [...text].reduce((ems, character) => ems + (/[.,\s]/.test(character) ? 0.32 : 0.66), 0.15);

/** The amount as one big figure, with anything that follows from it under it as `children`. */
export default function AmountField({ ref, label, value, onChange, error, autoFocus, children }) {
  const styles = useStyles();
  const colors = useColors();
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);
  useAnnouncement(error && `${label}: ${error}`);
  const ems = emsOf(value || '0');
  const variant = ems < 4 ? 'giant' : ems < 6.8 ? 'figure' : 'title';

  return (
    <Card style={[styles.card, error && styles.refused]}>
      <Text variant="label" color="quiet" align="center">
        {label}
      </Text>
      <Pressable accessible={false} tabIndex={-1} onPress={() => input.current.focus()} style={styles.figure}>
        <Text aria-hidden variant={variant} allowFontScaling={false} style={styles.sign}>
          ₹
        </Text>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="decimal"
          autoComplete="off"
          autoFocus={autoFocus}
          allowFontScaling={false}
          placeholder="0"
          placeholderTextColor={colors.fieldBorder}
          cursorColor={colors.outline}
          value={value ?? ''}
          onChangeText={onChange}
          style={[{ ...TYPE[variant], lineHeight: undefined, width: ems * TYPE[variant].fontSize }, styles.input]}
        />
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
