import { useTranslation } from 'react-i18next';
import { explain } from '../../components/dialogs';
import Explained from '../../components/Explained';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import Row from '../../components/Row';
import Sum from '../../components/Sum';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';
import { formatRate } from '../../libs/expenses/formatRate';

/** A month and a km, all in. A tap on either shows how it is added up. */
export default function AllInCard({ cost }) {
  const { t } = useTranslation('ownership');
  const format = useFormat();
  const { parts, perMonth, perKm, isPerKmEstimate, totalInr, days } = cost;
  const unit = format.distanceUnit;
  if (perMonth === null) {
    const total = format.inr(Math.round(totalInr));
    return (
      <HeroCard>
        <Figure size="figure" label={t('figures:total')} value={total} note={t('cost.perMonthNeeds')} />
      </HeroCard>
    );
  }

  const loggedFrom = parts.find(({ kind }) => kind === 'logged')?.from;
  const rates = [
    {
      testID: 'all-in-month',
      label: t('cost.perMonth'),
      rate: perMonth,
      show: (inr) => format.inr(Math.round(inr)),
      sizeOf: ({ months }) => months,
      showSize: (count) => t('cost.months', { count }),
    },
    perKm !== null && {
      testID: 'all-in-km',
      label: t(isPerKmEstimate ? 'cost.estimatedPerKm' : 'cost.perKm', { unit }),
      rate: perKm,
      show: (inr) => formatRate(inr * format.kmPerUnit),
      sizeOf: ({ distance }) => distance.km,
      showSize: (km) => format.distance(km, 0),
    },
  ].filter(Boolean);

  function showSum({ label, rate, show, sizeOf, showSize }) {
    const terms = parts.map((part) => ({
      label: t(`cost.parts.${part.kind}`),
      note: `${format.inr(part.amountInr)} ÷ ${showSize(sizeOf(part))}`,
      value: show(part.amountInr / sizeOf(part)),
    }));
    explain(label, <Sum terms={terms} result={{ label: t('figures:total'), value: show(rate) }} />);
  }

  return (
    <HeroCard>
      <Row between wrap>
        {rates.map((one) => (
          <Explained key={one.testID} testID={one.testID} onPress={() => showSum(one)}>
            <Figure size="figure" label={one.label} value={one.show(one.rate)} />
          </Explained>
        ))}
      </Row>
      <Text variant="small" color="quiet">
        {t('cost.inAll', {
          amount: format.inr(Math.round(totalInr)),
          from: format.fullDate(days.from),
          to: format.fullDate(days.to),
        })}
        {loggedFrom > days.from && ` ${t('cost.loggedFrom', { date: format.fullDate(loggedFrom) })}`}
        {perKm === null && ` ${t('cost.perKmNeeds', { unit })}`}
      </Text>
    </HeroCard>
  );
}
