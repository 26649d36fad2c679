import { TARGET, useColors, useScheme } from '../../theme';

/** The browser's own slider, which the keyboard and screen readers can work. */
export default function Scrubber({ label, value, onChange }) {
  const style = { flex: 1, minWidth: 0, height: TARGET, accentColor: useColors().action, colorScheme: useScheme() };
  const change = ({ target }) => onChange(target.valueAsNumber);
  return (
    <input type="range" aria-label={label} min={0} max={1} step="any" value={value} onChange={change} style={style} />
  );
}
