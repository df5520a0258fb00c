import { StyleSheet } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Label from '../Label.js';

const PausedCover = ({ size, setPaused }) => {
  const { t } = useLocale();
  return (
    <Card style={[styles.cover, { width: size, height: size }]}>
      <Label variant="heading" role="heading" isCentered>
        {t('board.paused')}
      </Label>
      <Button
        testID="board-resume"
        isPrimary
        icon="play"
        label={t('board.resume')}
        onPress={() => setPaused({ isPaused: false })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  cover: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});

export default PausedCover;
