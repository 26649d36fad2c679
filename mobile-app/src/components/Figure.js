import Stack from './Stack';
import Text from './Text';

/** A labelled number. `size` is 'heading', 'title', 'figure' or 'giant'. */
export default function Figure({ label, value, unit, note, size = 'heading', color, ...props }) {
  return (
    <Stack gap="none" {...props}>
      <Text variant="label" color="quiet">
        {label}
      </Text>
      <Text variant={size} color={color}>
        {value}
        {Boolean(unit) && <Text variant="small" color="quiet">{` ${unit}`}</Text>}
      </Text>
      {Boolean(note) && (
        <Text variant="small" color="quiet">
          {note}
        </Text>
      )}
    </Stack>
  );
}
