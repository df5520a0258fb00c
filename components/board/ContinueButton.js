import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useIsPremiumLocked } from '../../contexts/PremiumContext.js';
import { refAfter } from '../../games/modes.js';
import useOpenBoard from '../../hooks/useOpenBoard.js';
import Button from '../Button.js';
import { MODE_VIEWS } from '../modeViews.js';

/** The way on from a solved board. */
const ContinueButton = ({ game: { mode, ref }, ...rest }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const openBoard = useOpenBoard();
  const next = refAfter(ref);
  const isLocked = useIsPremiumLocked(next);
  const view = MODE_VIEWS[mode];
  const exit = !next && view.exit(ref);

  return (
    <Button
      isPrimary
      icon={isLocked && 'lock'}
      label={t(exit ? exit.label : view.nextLabel)}
      onPress={() => (exit ? navigation.popTo(exit.screen, exit.params) : openBoard(next))}
      {...rest}
    />
  );
};

export default ContinueButton;
