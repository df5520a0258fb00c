import { Platform, Text } from 'react-native';
import { useLocale } from '../contexts/LocaleContext.js';
import { useTheme } from '../contexts/ThemeContext.js';

// A phone mirrors `left` in a right-to-left layout; a browser does not.
const START = { ltr: 'left', rtl: Platform.OS === 'web' ? 'right' : 'left' };

const resized = ({ fontSize, lineHeight }, size) => ({
  fontSize: size,
  lineHeight: Math.round((lineHeight * size) / fontSize),
});

/**
 * All text outside the grid. `variant` is from the type scale and `tone` is a theme colour.
 * `maxSize` is for text in a fixed shape, such as a key, which cannot grow with the text setting.
 */
const Label = ({
  variant = 'body',
  tone = 'ink',
  isCentered,
  maxSize,
  style,
  children,
  ...rest
}) => {
  const { colors, text, isLargeText } = useTheme();
  const { language, direction } = useLocale();
  const look = {
    color: colors[tone],
    textAlign: isCentered ? 'center' : START[direction],
    writingDirection: direction,
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
    ...(text[variant].fontSize > maxSize && resized(text[variant], maxSize)),
  };

  return (
    <Text
      // The theme has applied the player's text size already.
      allowFontScaling={false}
      // Android ignores the soft hyphens in long words unless it is asked to hyphenate.
      android_hyphenationFrequency={isLargeText ? 'normal' : 'none'}
      {...rest}
      style={[text[variant], look, style]}
    >
      {variant === 'caption' ? children.toLocaleUpperCase(language) : children}
    </Text>
  );
};

export default Label;
