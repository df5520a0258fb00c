import { useLocale } from '../../contexts/LocaleContext.js';
import { useActions } from '../../contexts/ProgressContext.js';
import useOpenBoard from '../../hooks/useOpenBoard.js';
import Button from '../Button.js';
import Label from '../Label.js';
import Sheet from './Sheet.js';

/** The stage is abandoned only once the player chooses, so a stray tap costs nothing. */
const GiveUpSheet = ({ boardRef, onClose }) => {
  const { t } = useLocale();
  const { abandonStage, endRun } = useActions();
  const openBoard = useOpenBoard();

  const retry = () => {
    onClose();
    abandonStage();
    openBoard(boardRef);
  };

  const end = () => {
    onClose();
    endRun();
  };

  return (
    <Sheet testID="give-up-sheet" title={t('endless.giveUpTitle')} onClose={onClose}>
      <Label tone="muted">{t('endless.retryBody')}</Label>
      <Button testID="give-up-retry" isPrimary label={t('endless.retry')} onPress={retry} />
      <Button testID="give-up-end" isDanger label={t('endless.end')} onPress={end} />
      <Button testID="give-up-cancel" label={t('endless.keepPlaying')} onPress={onClose} />
    </Sheet>
  );
};

export default GiveUpSheet;
