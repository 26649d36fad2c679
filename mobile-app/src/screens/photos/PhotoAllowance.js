import { limitOf } from '@pahiya/core/plans';
import { useTranslation } from 'react-i18next';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import ProgressBar from '../../components/ProgressBar';
import { useUser } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';

/** How much of the plan's room for photos is used. */
export default function PhotoAllowance({ count }) {
  const { t } = useTranslation('photos');
  const format = useFormat();
  const limit = limitOf('photo', useUser(), new Date());
  return (
    <HeroCard>
      <Figure
        testID="photo-allowance"
        size="figure"
        label={t('albums.yourPhotos')}
        value={format.number(count)}
        unit={t('albums.ofLimit', { limit: format.number(limit) })}
        note={t('albums.promise')}
      />
      <ProgressBar value={Math.ceil((100 * count) / limit) / 100} label={t('albums.yourPhotos')} />
    </HeroCard>
  );
}
