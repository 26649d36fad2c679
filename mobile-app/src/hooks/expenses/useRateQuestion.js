import { fuelsBoughtBy } from '@pahiya/core/fuel';
import { isLikelyPrice } from '@pahiya/core/prices';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/dialogs';
import { formatRate } from '../../libs/expenses/formatRate';
import useFormat from '../useFormat';

/** Gives `acceptRate(rate, fuelType)`, which asks about a price that looks like a slip, such as 9.5 for 95. */
export default function useRateQuestion() {
  const { t } = useTranslation('expenses');
  const { fuelUnit } = useFormat();

  return async (rate, fuelType) => {
    if (!rate || isLikelyPrice(fuelsBoughtBy(fuelType)[0], rate)) return true;
    const words = (part) => t(`pricing.doubt.${part}`, { rate: formatRate(rate), unit: fuelUnit(fuelType) });
    return confirm({
      title: words('title'),
      message: words('message'),
      action: words('action'),
      cancel: words('cancel'),
    });
  };
}
