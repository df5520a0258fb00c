import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/spacing.js';
import Icon from './Icon.js';
import Label from './Label.js';
import Touchable from './Touchable.js';

/** Words that name a technique, and open its lesson. */
const LessonLink = ({ technique, label, isCentered, testID }) => {
  const navigation = useNavigation();
  return (
    <Touchable
      testID={testID}
      onPress={() => navigation.navigate('Lesson', { technique })}
      style={[styles.link, isCentered && styles.centered]}
    >
      <Icon name="school-outline" size={18} tone="accent" />
      <Label variant="small" tone="accent" style={styles.words}>
        {label}
      </Label>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  centered: { justifyContent: 'center' },
  words: { textDecorationLine: 'underline' },
});

export default LessonLink;
