import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFieldStyles from '../../hooks/useFieldStyles';
import useFormat from '../../hooks/useFormat';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Row from '../Row';
import Text from '../Text';
import DayPicker from './DayPicker';
import FieldFrame from './FieldFrame';

/** A calendar day, from the platform's own picker. `min` and `max` are days too. */
export default function DateField({ value, onChange, min, max, clearable, ...frame }) {
  const field = useFieldStyles();
  const format = useFormat();
  const { t } = useTranslation();
  const { label, error } = frame;
  return (
    <FieldFrame {...frame}>
      <Row gap="none">
        <DayPicker {...{ label, value, onChange, min, max }} style={[field.box, styles.grow, error && field.refused]}>
          <Text variant="lead" color={value ? 'text' : 'quiet'} grow>
            {value ? format.day(value) : t('pickDate')}
          </Text>
          <Icon icon={Calendar} size={18} />
        </DayPicker>
        {clearable && Boolean(value) && <IconButton icon={X} label={t('clear')} onPress={() => onChange(null)} />}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
