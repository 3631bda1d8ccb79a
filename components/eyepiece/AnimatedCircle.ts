import Animated from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

export default Animated.createAnimatedComponent(Circle);
