import { PLAN_LIMITS } from '@pahiya/core/plans';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import Text from '../../components/Text';
import useFormat from '../../hooks/useFormat';
import { space } from '../../theme';

const PLANS = ['free', 'premium'];

export default function PlanComparison() {
  const { t } = useTranslation('account');
  const { number } = useFormat();
  const allowance = (limit) => (limit ? number(limit) : t('plans.unlimited'));
  const rows = [
    ...Object.keys(PLAN_LIMITS.free).map((type) => [type, ...PLANS.map((plan) => allowance(PLAN_LIMITS[plan][type]))]),
    ['export', t('plans.no'), t('plans.yes')],
    ['rest', t('plans.yes'), t('plans.yes')],
  ];

  return (
    <View role="table" aria-label={t('plans.title')}>
      <RowCard>
        <Row role="row" style={styles.row}>
          <Text role="columnheader" variant="label" color="quiet" grow>
            {t('plans.title')}
          </Text>
          <Text role="columnheader" variant="label" color="quiet" align="center" style={styles.free}>
            {t('plans.free')}
          </Text>
          <Text role="columnheader" variant="label" color="link" align="center" style={styles.premium}>
            {t('premium.title')}
          </Text>
        </Row>
        {rows.map(([name, free, premium]) => (
          <Row key={name} role="row" style={styles.row}>
            <Text role="rowheader" grow>
              {t(`plans.rows.${name}`)}
            </Text>
            <Text role="cell" color="quiet" align="center" style={styles.free}>
              {free}
            </Text>
            <Text role="cell" variant="strong" align="center" style={styles.premium}>
              {premium}
            </Text>
          </Row>
        ))}
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm + 2 },
  free: { width: '24%' },
  premium: { width: '28%' },
});
