import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Chip from '../Chip';
import Row from '../Row';
import Stack from '../Stack';
import TextField from './TextField';

/** Free text with suggestions under it, from focus until one is picked. `suggest(text)` gives `{ value, label? }`s. */
export default function SuggestField({ suggest, onPick, ...props }) {
  const [isOpen, setOpen] = useState(false);
  const suggestions = isOpen ? suggest(props.value ?? '') : [];

  function type(text) {
    setOpen(true);
    props.onChange(text);
  }

  function pick(suggestion) {
    setOpen(false);
    props.onChange(suggestion.value);
    onPick?.(suggestion);
  }

  return (
    <Stack gap="xs">
      <TextField autoCorrect={false} autoCapitalize="words" {...props} onChange={type} onFocus={() => setOpen(true)} />
      {suggestions.length > 0 && (
        <Row wrap style={styles.suggestions}>
          {suggestions.map((suggestion) => {
            const label = suggestion.label ?? suggestion.value;
            return <Chip key={label} label={label} onPress={() => pick(suggestion)} />;
          })}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ suggestions: { rowGap: 0 } });
