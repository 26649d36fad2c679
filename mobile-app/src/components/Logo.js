import { useColors } from '../theme';
import { Circle, G, Path, Rect, Svg } from './shapes';

export default function Logo({ size = 36 }) {
  const { action, onAction } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={action} />
      <G fill="none" stroke={onAction} strokeLinecap="round">
        <Circle cx={24} cy={24} r={14} strokeWidth={4.5} />
        <Path d="M24 24V11M24 24l12.4-4M24 24l7.6 10.5M24 24l-7.6 10.5M24 24l-12.4-4" strokeWidth={2.6} />
      </G>
      <Circle cx={24} cy={24} r={4} fill={onAction} />
    </Svg>
  );
}
