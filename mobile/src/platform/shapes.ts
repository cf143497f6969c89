export { Circle, G, Rect, Svg } from 'react-native-svg';
