import { percentSaved } from '@pahiya/core/billing';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';
import { makeStyles, space } from '../../theme';

export default function OfferList({ query, chosen, onChoose }) {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const { inr } = useFormat();

  return (
    <QueryState query={query}>
      <Row wrap align="stretch" role="radiogroup" aria-label={t('premium.offers')}>
        {query.data?.map((offer) => {
          const percent = percentSaved(offer, query.data);
          return (
            <Card
              key={offer.id}
              role="radio"
              aria-checked={offer === chosen}
              style={[styles.offer, offer === chosen && styles.chosen]}
              onPress={() => onChoose(offer.id)}
            >
              <Text variant="strong">{t('premium.months', { count: offer.months })}</Text>
              <Row wrap between gap="xs">
                <Text variant="title">{inr(offer.priceInr)}</Text>
                {percent > 0 && <Badge label={t('premium.saving', { percent })} />}
              </Row>
            </Card>
          );
        })}
      </Row>
    </QueryState>
  );
}

const useStyles = makeStyles((colors) => ({
  offer: { flexGrow: 1, flexBasis: '40%', gap: space.none },
  chosen: { borderColor: colors.outline, backgroundColor: colors.tint },
}));
