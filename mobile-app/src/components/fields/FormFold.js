import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormState } from '../../hooks/useEntryForm';
import { TARGET } from '../../theme';
import Icon from '../Icon';
import Stack from '../Stack';
import Tappable from '../Tappable';
import Text from '../Text';

/** Folds a form's lesser fields (`names`) away. It opens by itself when one of them is refused. */
export default function FormFold({ form, names, label, startsOpen = false, children }) {
  const [isOpen, setOpen] = useState(startsOpen);
  const hasError = useFormState(form, ({ fieldMeta }) => names.some((name) => fieldMeta[name]?.errors.length));
  if (hasError && !isOpen) setOpen(true);
  // The fields are not made until they are wanted. After that they stay, with whatever they are in the middle of.
  const [hasOpened, setHasOpened] = useState(startsOpen);
  if (isOpen && !hasOpened) setHasOpened(true);
  return (
    <Stack gap="xs">
      <Tappable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.toggle}>
        <Text variant="strong" color="link" grow>
          {label}
        </Text>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} color="link" />
      </Tappable>
      {hasOpened && <Stack style={!isOpen && styles.folded}>{children}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center' },
  folded: { display: 'none' },
});
