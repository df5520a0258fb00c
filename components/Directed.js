import { View } from 'react-native';
import { useLocale } from '../contexts/LocaleContext.js';
import { directionProps } from '../services/device';

/** Lays its children out in the language's direction, or always left to right if `isLeftToRight`. */
const Directed = ({ isLeftToRight, style, ...rest }) => {
  const { direction } = useLocale();
  const directed = directionProps(isLeftToRight ? 'ltr' : direction);
  return <View {...rest} {...directed} style={[directed.style, style]} />;
};

export default Directed;
