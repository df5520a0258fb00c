import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useActions, useSaved } from '../../contexts/ProgressContext.js';
import useSafeWindow from '../../hooks/useSafeWindow.js';
import { LANGUAGES } from '../../locales/languages.js';
import { groupProps } from '../../services/announcer';
import { SPACE } from '../../theme/spacing.js';
import Icon from '../Icon.js';
import RadioRow from '../RadioRow.js';
import Sheet from './Sheet.js';

// What the sheet's title and margins, and the two arrows, take of the window's height.
const SURROUND = 170;

/** Shows that the list goes on past this edge. */
const MoreArrow = ({ testID, icon, isShown }) => (
  <View style={styles.arrow}>
    {isShown && (
      <View testID={testID}>
        <Icon name={icon} size={SPACE.xl} tone="accent" />
      </View>
    )}
  </View>
);

const LanguageSheet = ({ onClose }) => {
  const { t } = useLocale();
  const chosen = useSaved('settings').language;
  const { changeSettings } = useActions();
  const maxHeight = useSafeWindow().height - SURROUND;
  const scrollRef = useRef(null);
  const [scrolled, setScrolled] = useState(0);
  const [listHeight, setListHeight] = useState(0);

  const choose = (language) => {
    changeSettings({ changes: { language } });
    onClose();
  };

  const centreRow = ({ nativeEvent: { layout } }) => {
    const y = Math.max(0, layout.y + (layout.height - maxHeight) / 2);
    scrollRef.current.scrollTo({ y, animated: false });
  };

  return (
    <Sheet testID="language-sheet" title={t('settings.language')} onClose={onClose}>
      <View style={styles.list}>
        <MoreArrow testID="languages-above" icon="chevron-up" isShown={scrolled > SPACE.md} />
        <ScrollView
          ref={scrollRef}
          nestedScrollEnabled
          scrollEventThrottle={100}
          onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y)}
          onContentSizeChange={(_, height) => setListHeight(height)}
          style={{ maxHeight }}
        >
          <View {...groupProps('radiogroup', t('settings.language'))}>
            {[null, ...Object.keys(LANGUAGES)].map((tag) => (
              <RadioRow
                key={tag}
                testID={`language-${tag ?? 'device'}`}
                title={LANGUAGES[tag]?.name ?? t('settings.deviceLanguage')}
                isChosen={tag === chosen}
                onLayout={tag === chosen ? centreRow : undefined}
                onPress={() => choose(tag)}
              />
            ))}
          </View>
        </ScrollView>
        <MoreArrow
          testID="languages-below"
          icon="chevron-down"
          isShown={listHeight - scrolled - maxHeight > SPACE.md}
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  list: { marginVertical: -SPACE.md },
  arrow: { height: SPACE.xl, alignItems: 'center' },
});

export default LanguageSheet;
