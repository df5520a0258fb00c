import { View } from 'react-native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { themedStyles } from '../../hooks/themedStyles.js';
import { RADIUS, SPACE } from '../../theme/spacing.js';
import Icon from '../Icon.js';
import Label from '../Label.js';
import Section from '../Section.js';
import Touchable from '../Touchable.js';

/** The techniques that the board needed, hardest last. Each leads to where it falls. */
const StepList = ({ steps, onShow }) => {
  const styles = useStyles();
  const { t } = useLocale();

  return (
    <Section title={t('result.techniques')}>
      <View style={styles.list}>
        {steps.map((step) => (
          <Touchable
            key={step.technique}
            testID={`step-${step.technique}`}
            accessibilityHint={t('result.showsStep')}
            onPress={() => onShow(step)}
            style={[styles.step, step === steps.at(-1) && styles.hardest]}
          >
            <Label variant={step === steps.at(-1) ? 'value' : 'small'} tone="accent">
              {t(`techniques.${step.technique}`)}
            </Label>
            <Icon name="chevron-right" size={16} tone="accent" />
          </Touchable>
        ))}
      </View>
    </Section>
  );
};

const useStyles = themedStyles((colors) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  step: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: '100%',
    paddingStart: SPACE.md,
    paddingEnd: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
  },
  hardest: { borderColor: colors.accent },
}));

export default StepList;
