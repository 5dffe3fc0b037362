import { useEffect, type ReactElement } from 'react';

import { MascotHeader } from '../../components/MascotHeader';
import {
  AppIcon,
  AppText,
  CircleButton,
  Column,
  NoticeBanner,
  PanelLayout,
  PillButton,
  Row,
  ScreenFooter,
  ScrollContent,
  SPACING,
  useColors,
} from '../../design-system';
import { WEEKLY_SESSION_LIMIT } from '../../domain/premium/allowance';
import type { ScreenProps } from '../../navigators/routes';
import { useIsPremium } from '../../stores/premiumStore';
import { formatPrice } from './formatPrice';
import { ProductList } from './ProductList';
import { usePaywall } from './usePaywall';

const BENEFITS = [
  'Unlimited practice sessions',
  'Every passage in the Library',
  'Full history, and practise any of it again',
  'Hear your own reading',
  'Detailed accuracy reports',
];

function Benefits(): ReactElement {
  const { accentText } = useColors();
  return (
    <Column gap="md" style={{ padding: SPACING.xs }}>
      {BENEFITS.map((benefit) => (
        <Row key={benefit}>
          <AppIcon name="checkmark-circle" color={accentText} />
          <AppText style={{ flex: 1 }}>{benefit}</AppText>
        </Row>
      ))}
    </Column>
  );
}

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>): ReactElement {
  const isPremium = useIsPremium();
  const paywall = usePaywall();
  const { pendingTransaction, selectedProduct } = paywall;

  useEffect(() => {
    if (isPremium && navigation.isFocused()) navigation.goBack();
  }, [isPremium, navigation]);

  return (
    <PanelLayout
      header={
        <MascotHeader>
          <Column gap="sm">
            <CircleButton label="Close" icon="close" onPress={() => navigation.goBack()} />
            <AppText variant="title" role="heading" maxFontSizeMultiplier={1}>
              Read as much as you like
            </AppText>
          </Column>
        </MascotHeader>
      }
    >
      <ScrollContent>
        {route.params?.reason === 'weeklyLimit' && (
          <NoticeBanner
            icon="calendar"
            message={`You have used your ${WEEKLY_SESSION_LIMIT} free sessions. New ones arrive on Monday.`}
          />
        )}
        <Benefits />
        <ProductList
          query={paywall.productsQuery}
          selectedProduct={selectedProduct}
          onSelect={paywall.selectProduct}
        />
      </ScrollContent>
      <ScreenFooter>
        {paywall.errorMessage !== null && (
          <NoticeBanner tone="error" message={paywall.errorMessage} />
        )}
        <Column>
          <PillButton
            label={pendingTransaction === 'purchase' ? 'Waiting for the store…' : 'Buy'}
            isBusy={pendingTransaction === 'purchase'}
            isDisabled={!selectedProduct || pendingTransaction !== null}
            onPress={() => paywall.runTransaction('purchase')}
          />
          <PillButton
            label="Restore"
            variant="link"
            isBusy={pendingTransaction === 'restore'}
            isDisabled={pendingTransaction !== null}
            onPress={() => paywall.runTransaction('restore')}
          />
          <AppText variant="caption" tone="secondaryText" isCentered>
            {selectedProduct && `${formatPrice(selectedProduct)}. `}Renews until you cancel in your
            store account.
          </AppText>
        </Column>
      </ScreenFooter>
    </PanelLayout>
  );
}
