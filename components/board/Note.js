import { memo } from 'react';
import { Text } from 'react-native';

const Note = ({ digit, isMatching, styles }) => (
  <Text allowFontScaling={false} style={[styles[digit], isMatching && styles.matchingNote]}>
    {digit}
  </Text>
);

export default memo(Note);
