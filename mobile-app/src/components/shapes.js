export { Circle, Ellipse, G, Path, Rect, Svg } from 'react-native-svg';
