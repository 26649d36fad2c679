import { StyleSheet } from 'react-native';
import Chip from '../Chip';
import Row from '../Row';
import FieldFrame from './FieldFrame';

/** One of `options` (`{ value, label, icon? }`), or several when `value` is a list. `children` follow them. */
export default function ChipsField({ options, value, onChange, children, ...frame }) {
  const isMany = Array.isArray(value);
  const has = (one) => (isMany ? value.includes(one) : value === one);
  const toggled = (one) => (has(one) ? value.filter((other) => other !== one) : [...value, one]);
  return (
    <FieldFrame {...frame}>
      <Row wrap role={isMany ? 'group' : 'radiogroup'} aria-label={frame.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={isMany ? 'checkbox' : 'radio'}
            aria-checked={has(option.value)}
            selected={has(option.value)}
            label={option.label}
            icon={option.icon}
            onPress={() => onChange(isMany ? toggled(option.value) : option.value)}
          />
        ))}
        {children}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
