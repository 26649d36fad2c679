import { useState } from 'react';
import Button from './Button';
import ReasonDialog from './ReasonDialog';

/**
 * A button for a staff action. It takes ReasonDialog's props, and asks for the reason first. `run(reason, seen)` gets
 * `seen` as it was when the button was pressed, since the page may be read again behind the dialog.
 */
export default function ActionButton({
  label,
  icon,
  danger,
  kind = danger ? 'danger' : 'outline',
  seen,
  run,
  ...dialog
}) {
  const [asking, setAsking] = useState(null);
  return (
    <>
      <Button kind={kind} icon={icon} onClick={() => setAsking({ seen })}>
        {label}
      </Button>
      {asking && (
        <ReasonDialog
          title={label}
          action={label}
          danger={danger}
          run={(reason) => run(reason, asking.seen)}
          onClose={() => setAsking(null)}
          {...dialog}
        />
      )}
    </>
  );
}
