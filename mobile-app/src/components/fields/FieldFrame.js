import { useContext, useImperativeHandle, useRef } from 'react';
import useAnnouncement from '../../hooks/useAnnouncement';
import Stack from '../Stack';
import Text from '../Text';
import { Scroller } from './FieldScroll';

/** A control's label above it, and its error or hint below. Its `ref` has a `focus()` that scrolls to it. */
export default function FieldFrame({ ref, label, required, hint, error, grow, children }) {
  const scroller = useContext(Scroller);
  const frame = useRef(null);
  useImperativeHandle(ref, () => ({ focus: () => scroller?.show(frame.current) }));
  useAnnouncement(error && [label, error].filter(Boolean).join(': '));
  return (
    <Stack ref={frame} gap="xs" grow={grow}>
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
