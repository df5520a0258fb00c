import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The size of the room that a Page has. */
const useSafeWindow = () => {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return { width: width - 2 * Math.max(left, right), height: height - top - bottom };
};

export default useSafeWindow;
