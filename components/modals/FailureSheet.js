import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../contexts/LocaleContext.js';
import { useIsPremium } from '../../contexts/PremiumContext.js';
import useOpenBoard from '../../hooks/useOpenBoard.js';
import Button from '../Button.js';
import Label from '../Label.js';
import Sheet from './Sheet.js';

const FailureSheet = ({ boardRef }) => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const openBoard = useOpenBoard();
  const isPremium = useIsPremium();

  return (
    <Sheet testID="failure-sheet" title={t('campaign.failedTitle')} onClose={navigation.goBack}>
      {!isPremium && <Label tone="muted">{t('campaign.failedBody')}</Label>}
      <Button
        testID="failure-restart"
        isPrimary
        label={t('campaign.restart')}
        onPress={() => openBoard(boardRef)}
      />
      {!isPremium && (
        <Button
          testID="failure-premium"
          label={t('common.goPremium')}
          onPress={() => navigation.navigate('Premium')}
        />
      )}
    </Sheet>
  );
};

export default FailureSheet;
