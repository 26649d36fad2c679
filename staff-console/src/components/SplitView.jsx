import { ArrowLeft } from 'lucide-react';
import useParam from '../hooks/useParam';
import Button from './Button';

/** A list of PickRows beside a detail pane. A narrow screen shows the list, or else the row that was opened. */
export default function SplitView({ list, children }) {
  const [open, setOpen] = useParam('open');
  return (
    <div className="grid items-start gap-4 md:grid-cols-[minmax(0,2fr)_minmax(0,3fr)]">
      <div className={`flex min-w-0 flex-col gap-2 ${open ? 'max-md:hidden' : ''}`}>{list}</div>
      <div
        className={`flex min-w-0 flex-col gap-4 md:sticky md:top-6 md:max-h-[calc(100dvh-3rem)] md:overflow-y-auto ${open ? '' : 'max-md:hidden'}`}
      >
        <div className="md:hidden">
          <Button kind="plain" icon={ArrowLeft} onClick={() => setOpen(null)}>
            Back to the list
          </Button>
        </div>
        {children}
      </div>
    </div>
  );
}
