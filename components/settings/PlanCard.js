import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../contexts/LocaleContext.js';
import usePlanWords from '../../hooks/usePlanWords.js';
import usePurchases from '../../hooks/usePurchases.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Icon from '../Icon.js';
import ListRow from '../ListRow.js';
import StoreStatus from '../StoreStatus.js';

/** How the player's plan stands, with the ways to buy and to restore. */
const PlanCard = () => {
  const navigation = useNavigation();
  const { t } = useLocale();
  const words = usePlanWords() ?? { title: t('common.goPremium') };
  const { status, isWaiting, restore } = usePurchases();
  const openPremium = () => navigation.navigate('Premium');

  return (
    <>
      <Card isFlush>
        <ListRow
          testID="settings-premium"
          leading={<Icon name="star-outline" />}
          {...words}
          trailing={<Icon name="chevron-right" />}
          onPress={openPremium}
        />
        <ListRow
          testID="settings-restore"
          leading={<Icon name="restore" />}
          title={t('premium.restore')}
          disabled={isWaiting}
          onPress={restore}
        />
      </Card>
      <StoreStatus status={status} />
      {status === 'ended' && (
        <Button
          testID="settings-renew"
          isPrimary
          label={t('premium.renew')}
          onPress={openPremium}
        />
      )}
    </>
  );
};

export default PlanCard;
