import Stack from '../Stack';
import Text from '../Text';
import useAnnouncement from '../useAnnouncement';

/** A control's label above it, and its error or hint below. */
export default function FieldFrame({ label, required, hint, error, grow, children }) {
  useAnnouncement(error && [label, error].filter(Boolean).join(': '));
  return (
    <Stack gap="xs" grow={grow}>
      {Boolean(label) && (
        <Text variant="label" color="quiet">
          {required ? `${label} *` : label}
        </Text>
      )}
      {children}
      {Boolean(error || hint) && (
        <Text role={error ? 'alert' : undefined} variant={error ? 'tag' : 'small'} color={error ? 'bad' : 'quiet'}>
          {error || hint}
        </Text>
      )}
    </Stack>
  );
}
