import { View } from 'react-native';
import { makeStyles, radius, space } from '../../theme';
import { VEHICLE_DRAWINGS } from '../../theme/vehicleDrawings';
import { Circle, Ellipse, Path, Rect, Svg } from '../shapes';

const SHAPES = { circle: Circle, ellipse: Ellipse, path: Path, rect: Rect };

/** The drawing of a vehicle type, on its tint. `style` gives it its size. */
export default function VehicleArt({ type, bare, style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[!bare && styles.ground, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 200 120">
        {(VEHICLE_DRAWINGS[type] ?? VEHICLE_DRAWINGS.car).map(([shape, props], index) => {
          const Shape = SHAPES[shape];
          return <Shape key={index} strokeLinecap="round" strokeLinejoin="round" {...props} />;
        })}
      </Svg>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.artwork },
}));
