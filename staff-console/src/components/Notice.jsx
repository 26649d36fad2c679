import { CircleAlert, CircleCheck, Info } from 'lucide-react';
import { TONES } from './tones';

const ICONS = { good: CircleCheck, due: CircleAlert, bad: CircleAlert };

export default function Notice({ tone = 'bad', children }) {
  const Icon = ICONS[tone] ?? Info;
  return (
    <div role={tone === 'bad' ? 'alert' : 'status'} className={`flex gap-2 rounded-sm p-3 ${TONES[tone]}`}>
      <Icon size={20} className="shrink-0" />
      <div className="min-w-0">{children}</div>
    </div>
  );
}
