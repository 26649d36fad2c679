import { PLAN_LIMITS } from '@pahiya/core/plans';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import HeroCard from '../../components/HeroCard';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useHasPremium } from '../../hooks/account/usePremium';
import usePremiumTerm from '../../hooks/account/usePremiumTerm';
import useFormat from '../../hooks/useFormat';

const LIMITS = [...Object.keys(PLAN_LIMITS.free), 'export'];

/** Names the limit that brought the owner here, or says that they have premium. */
export default function PremiumHero({ limit }) {
  const { t } = useTranslation('account');
  const { number } = useFormat();
  const isPremium = useHasPremium();
  const term = usePremiumTerm();
  const reason = LIMITS.includes(limit) ? limit : 'none';
  const figures = { free: PLAN_LIMITS.free[reason], photos: number(PLAN_LIMITS.premium.photo) };

  return (
    <HeroCard>
      <Row gap="md">
        <IconTile icon={Crown} tone="due" size={44} />
        <Text role="heading" aria-level={2} variant="heading" grow>
          {isPremium ? t('premium.active') : t(`premium.limits.${reason}.title`, figures)}
        </Text>
      </Row>
      <Text color="quiet">{isPremium ? term : t(`premium.limits.${reason}.message`, figures)}</Text>
    </HeroCard>
  );
}
