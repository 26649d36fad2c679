import { useState } from 'react';
import { isOvertaken, rereadPage, useWrite } from '../api/queries';
import Button from './Button';
import Dialog from './Dialog';
import Field from './Field';
import Notice from './Notice';

/**
 * Asks why, then calls `run(reason)`, reads the page again and closes. A failure shows here and keeps what was typed.
 * `children` are any other fields, and `reasons` are common ones to pick with one click.
 */
export default function ReasonDialog({ title, message, action, danger, reasons = [], run, onDone, onClose, children }) {
  const [reason, setReason] = useState('');
  const [wasTried, setTried] = useState(false);
  const write = useWrite(run);

  function submit(event) {
    event.preventDefault();
    event.stopPropagation();
    setTried(true);
    if (!reason.trim()) return;
    write.mutate(reason.trim(), {
      onSuccess(result) {
        onClose();
        onDone?.(result);
      },
    });
  }

  if (isOvertaken(write.error)) {
    const showNewState = () => rereadPage().then(onClose);
    return (
      <Dialog title={title} onClose={showNewState}>
        <div className="flex flex-col gap-4">
          <Notice>{write.error.message}</Notice>
          <Button kind="primary" onClick={showNewState}>
            See it as it is now
          </Button>
        </div>
      </Dialog>
    );
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <form onSubmit={submit} className="flex flex-col gap-4">
        {message && <p className="text-quiet">{message}</p>}
        {children}
        <Field
          label="Reason"
          hint="Kept in the action log, with your name."
          error={wasTried && !reason.trim() && 'Say why, in a few words.'}
          maxLength={300}
          value={reason}
          onChange={setReason}
        />
        {reasons.length > 0 && (
          <div className="flex flex-wrap gap-2">
            {reasons.map((common) => (
              <button
                key={common}
                type="button"
                onClick={() => setReason(common)}
                className="min-h-11 rounded-full bg-page px-4 hover:bg-tint"
              >
                {common}
              </button>
            ))}
          </div>
        )}
        <div className="sticky -bottom-6 -my-4 flex flex-wrap justify-end gap-2 bg-card py-4">
          {write.error && (
            <div className="mb-2 w-full">
              <Notice>{write.error.message}</Notice>
            </div>
          )}
          <Button kind="plain" onClick={onClose}>
            Cancel
          </Button>
          <Button type="submit" kind={danger ? 'danger' : 'primary'} busy={write.isPending}>
            {action}
          </Button>
        </div>
      </form>
    </Dialog>
  );
}
