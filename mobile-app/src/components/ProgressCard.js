import Figure from './Figure';
import HeroCard from './HeroCard';
import ProgressBar from './ProgressBar';

/** How far a long job has come, from 0 to 1. */
export default function ProgressCard({ label, value, note }) {
  return (
    <HeroCard>
      <Figure size="figure" label={label} value={`${Math.floor(value * 100)}%`} note={note} />
      <ProgressBar value={value} label={label} />
    </HeroCard>
  );
}
