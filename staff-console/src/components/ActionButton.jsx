import { useState } from 'react';
import Button from './Button';
import ReasonDialog from './ReasonDialog';

/** A button for a staff action. It takes ReasonDialog's props, and asks for the reason first. */
export default function ActionButton({ label, icon, danger, kind = danger ? 'danger' : 'outline', ...dialog }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button kind={kind} icon={icon} onClick={() => setAsking(true)}>
        {label}
      </Button>
      {isAsking && (
        <ReasonDialog title={label} action={label} danger={danger} onClose={() => setAsking(false)} {...dialog} />
      )}
    </>
  );
}
