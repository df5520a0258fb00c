import { useState } from 'react';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import Icon from '../components/Icon.js';
import Label from '../components/Label.js';
import Page from '../components/Page.js';
import RadioRow from '../components/RadioRow.js';
import Row from '../components/Row.js';
import StoreStatus from '../components/StoreStatus.js';
import Tag from '../components/Tag.js';
import TitleBar from '../components/TitleBar.js';
import { useLocale } from '../contexts/LocaleContext.js';
import { useIsPremium } from '../contexts/PremiumContext.js';
import { useSaved } from '../contexts/ProgressContext.js';
import useProducts from '../hooks/useProducts.js';
import usePurchases from '../hooks/usePurchases.js';
import { purchaseStore } from '../services/purchases/purchaseStore.js';

const BENEFITS = ['packs', 'mistakes', 'endless', 'stats', 'themes'];

const PremiumScreen = () => {
  const { t } = useLocale();
  const isPremium = useIsPremium();
  const entitlement = useSaved('entitlement');
  const { products, status: productsStatus } = useProducts();
  const { status, isWaiting, buy, restore } = usePurchases();
  const [picked, setPicked] = useState(null);

  const ownedId = isPremium ? entitlement.productId : null;
  const chosen = picked ?? ownedId ?? products[0]?.productId;
  const isStoreReady = products.length > 0 && !isWaiting;

  return (
    <Page header={<TitleBar title={t('premium.title')} />}>
      {purchaseStore.isTestStore && (
        <Label variant="small" tone="muted" isCentered>
          {t('premium.testStore')}
        </Label>
      )}
      {isPremium && (
        <Tag testID="premium-active" tint="guide" variant="strong" label={t('premium.active')} />
      )}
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
      {products.length > 0 && (
        <Card isFlush role="radiogroup" aria-label={t('premium.title')}>
          {products.map(({ productId, price }) => (
            <RadioRow
              key={productId}
              testID={`product-${productId}`}
              variant="strong"
              title={`${t(`premium.products.${productId}`)} · ${price}`}
              isChosen={productId === chosen}
              onPress={() => setPicked(productId)}
            />
          ))}
        </Card>
      )}
      <StoreStatus status={productsStatus ?? status} />
      <Button
        testID="premium-buy"
        isPrimary
        label={t('premium.buy')}
        disabled={!isStoreReady || entitlement.lifetime || chosen === ownedId}
        onPress={() => buy(chosen)}
      />
      <Button
        testID="premium-restore"
        label={t('premium.restore')}
        disabled={!isStoreReady}
        onPress={restore}
      />
    </Page>
  );
};

export default PremiumScreen;
