import Stack from './Stack';

/** Children side by side. `between` pushes them apart. */
export default function Row({ gap = 'sm', align = 'center', between, wrap, style, ...props }) {
  const row = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: between ? 'space-between' : undefined,
  };
  return <Stack gap={gap} align={align} style={[row, style]} {...props} />;
}
