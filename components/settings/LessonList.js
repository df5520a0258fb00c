import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useSaved } from '../../contexts/ProgressContext.js';
import { TECHNIQUE_IDS } from '../../engine/ladder.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import ListRow from '../ListRow.js';

const LessonList = () => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { seenLessons } = useSaved('settings');

  return (
    <Card isFlush>
      {TECHNIQUE_IDS.map((technique) => {
        const isSeen = seenLessons.includes(technique);
        return (
          <ListRow
            key={technique}
            testID={`lesson-${technique}`}
            leading={
              <Icon
                name={isSeen ? 'check-circle' : 'circle-outline'}
                tone={isSeen ? 'done' : 'muted'}
              />
            }
            title={t(`techniques.${technique}`)}
            line={t(isSeen ? 'settings.seen' : 'settings.unseen')}
            trailing={<Icon name="chevron-right" />}
            onPress={() => navigation.navigate('Lesson', { technique })}
          />
        );
      })}
    </Card>
  );
};

export default LessonList;
