import { useState } from 'react';
import useAgenda from './useAgenda';

/** An open reminder as it first was seen, so that the form which settles it stays up while it is being closed. */
export default function useOpenReminder(id) {
  const open = useAgenda().find((item) => item.id === id);
  const [firstSeen, setFirstSeen] = useState(open);
  if (open && firstSeen?.id !== id) setFirstSeen(open);
  return firstSeen?.id === id ? firstSeen : open;
}
