import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import Icon from '../components/Icon.js';
import Label from '../components/Label.js';
import Page from '../components/Page.js';
import RadioRow from '../components/RadioRow.js';
import Row from '../components/Row.js';
import StoreStatus from '../components/StoreStatus.js';
import TitleBar from '../components/TitleBar.js';
import { useClock } from '../contexts/ClockContext.js';
import { useLocale } from '../contexts/LocaleContext.js';
import { useIsPremium, usePlanPhase } from '../contexts/PremiumContext.js';
import { useActions, useSaved } from '../contexts/ProgressContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { isOnSale } from '../games/premium/entitlement.js';
import usePlanWords from '../hooks/usePlanWords.js';
import useProducts from '../hooks/useProducts.js';
import usePurchases from '../hooks/usePurchases.js';
import { groupProps } from '../services/announcer';
import { purchaseStore } from '../services/purchases/purchaseStore.js';

const BENEFITS = ['packs', 'mistakes', 'endless', 'stats', 'themes'];

const CurrentPlan = () => {
  const { colors } = useTheme();
  const words = usePlanWords();
  const isPaid = usePlanPhase() === 'paid';
  if (!words) return null;

  return (
    <Card
      testID={isPaid ? 'premium-active' : 'premium-ended'}
      style={{ backgroundColor: isPaid ? colors.guide : colors.sameDigit }}
    >
      <View accessible>
        <Label variant="strong" isCentered>
          {words.title}
        </Label>
        <Label variant="small" isCentered>
          {words.line}
        </Label>
      </View>
    </Card>
  );
};

const Benefits = () => {
  const { t } = useLocale();
  return (
    <Card testID="premium-benefits">
      {BENEFITS.map((benefit) => (
        <Row key={benefit}>
          <Icon name="check" tone="done" />
          <Label>{t(`premium.benefits.${benefit}`)}</Label>
        </Row>
      ))}
      <Label variant="small" tone="muted">
        {t('premium.alwaysFree')}
      </Label>
    </Card>
  );
};

const Offer = () => {
  const { t } = useLocale();
  const { now } = useClock();
  const entitlement = useSaved('entitlement');
  const { products, status: productsStatus, tryAgain } = useProducts();
  const { status, isWaiting, buy, restore } = usePurchases();
  const [pickedId, setPickedId] = useState(entitlement.productId ?? 'monthly');

  const onSale = products.filter(({ productId }) => isOnSale(productId, entitlement, now));
  // After a purchase nothing is chosen, so a second tap on Buy cannot buy a dearer plan.
  const chosen = onSale.find(({ productId }) => productId === pickedId);
  const isRenewal = chosen?.productId === entitlement.productId;

  return (
    <>
      {onSale.length > 0 && (
        <Card isFlush {...groupProps('radiogroup', t('premium.title'))}>
          {onSale.map(({ productId, price }) => (
            <RadioRow
              key={productId}
              testID={`product-${productId}`}
              variant="strong"
              title={`${t(`premium.products.${productId}`)} · ${price}`}
              isChosen={productId === pickedId}
              onPress={() => setPickedId(productId)}
            />
          ))}
        </Card>
      )}
      <StoreStatus status={productsStatus ?? status} />
      {productsStatus === 'unavailable' && (
        <Button testID="premium-retry" label={t('trouble.tryAgain')} onPress={tryAgain} />
      )}
      <Button
        testID="premium-buy"
        isPrimary
        label={t(isRenewal ? 'premium.renew' : 'premium.buy')}
        disabled={!chosen || isWaiting}
        onPress={() => buy(pickedId)}
      />
      <Button
        testID="premium-restore"
        label={t('premium.restore')}
        disabled={!products.length || isWaiting}
        onPress={restore}
      />
    </>
  );
};

/** The `theme` parameter is a locked theme that the player tapped. Premium puts it in force. */
const PremiumScreen = ({ route }) => {
  const { t } = useLocale();
  const { changeSettings } = useActions();
  const isPremium = useIsPremium();
  const theme = route.params?.theme;

  useEffect(() => {
    if (isPremium && theme) changeSettings({ changes: { theme } });
  }, [isPremium, theme, changeSettings]);

  return (
    <Page header={<TitleBar title={t('premium.title')} />}>
      {purchaseStore.isTestStore && (
        <Label variant="small" tone="muted" isCentered>
          {t('premium.testStore')}
        </Label>
      )}
      <CurrentPlan />
      <Benefits />
      <Offer />
    </Page>
  );
};

export default PremiumScreen;
