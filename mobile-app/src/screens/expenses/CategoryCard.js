import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Tappable from '../../components/Tappable';
import Text from '../../components/Text';
import useCategoryColor from '../../hooks/expenses/useCategoryColor';
import useFormat from '../../hooks/useFormat';
import { makeStyles, radius, space, TARGET } from '../../theme';

/** `categoryTotals` as one bar and its legend. Tapping a category picks it, and tapping it again lets it go. */
export default function CategoryCard({ totals, value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation('expenses');
  const colorOf = useCategoryColor();
  const format = useFormat();
  if (!totals.length) return null;
  const paint = (category) => ({ backgroundColor: colorOf(category) });

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.bar}>
        {totals.map(({ category, amountInr }) => (
          <View key={category} style={[styles.part, paint(category), { flexGrow: amountInr / totals[0].amountInr }]} />
        ))}
      </View>
      <Row wrap gap="none">
        {totals.map(({ category, amountInr, fuelMix }) => (
          <Tappable
            key={category}
            role="checkbox"
            aria-checked={category === value}
            testID={`total-${category}`}
            onPress={() => onChange(category === value ? null : category)}
            style={[styles.total, category === value && styles.picked]}
          >
            <View style={[styles.swatch, paint(category)]} />
            <Row grow between wrap gap="none" style={styles.words}>
              <Text>{t(`categories.${category}`, { context: fuelMix })}</Text>
              <Text variant="strong">{format.inr(amountInr)}</Text>
            </Row>
          </Tappable>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { gap: space.xs, paddingHorizontal: space.xs, paddingBottom: space.xs },
  bar: {
    height: 12,
    flexDirection: 'row',
    gap: 2,
    marginHorizontal: space.sm,
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  part: { flexBasis: 3 },
  words: { columnGap: space.xs },
  total: {
    width: '50%',
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
  },
  picked: { backgroundColor: colors.tint },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
