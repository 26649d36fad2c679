import { useCallback } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';
import Button from './Button';
import Dialog from './Dialog';

/** Asks before a page with unsaved changes is left, unless by a navigation whose state says `isSaved`. */
export default function LeaveGuard({ isDirty }) {
  const blocker = useBlocker(
    ({ nextLocation, historyAction }) => isDirty && !(historyAction === 'REPLACE' && nextLocation.state?.isSaved),
  );
  useBeforeUnload(useCallback((event) => isDirty && event.preventDefault(), [isDirty]));
  if (blocker.state !== 'blocked') return null;

  return (
    <Dialog title="Leave without saving?" onClose={() => blocker.reset()}>
      <p className="text-quiet">What you entered here will be lost.</p>
      <div className="flex flex-wrap justify-end gap-2">
        <Button kind="plain" onClick={() => blocker.reset()}>
          Keep editing
        </Button>
        <Button kind="danger" onClick={() => blocker.proceed()}>
          Leave
        </Button>
      </div>
    </Dialog>
  );
}
