import { useTranslation } from 'react-i18next';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import ProgressBar from '../../components/ProgressBar';

export default function ImportProgress({ value, isUndoing }) {
  const { t } = useTranslation('transfer');
  const label = t(isUndoing ? 'import.undoing' : 'import.saving');
  return (
    <HeroCard>
      <Figure
        size="figure"
        label={label}
        value={`${Math.floor(value * 100)}%`}
        note={!isUndoing && t('import.resume')}
      />
      <ProgressBar value={value} label={label} />
    </HeroCard>
  );
}
