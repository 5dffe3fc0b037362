import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BILLING_MESSAGES } from '../../components/billingMessages';
import {
  AppText,
  Card,
  Column,
  IconTile,
  ListRow,
  LoadingIndicator,
  PillButton,
  RadioMark,
  Tag,
  useColors,
} from '../../design-system';
import type { Product } from '../../services/billing/Billing';
import { getBillingFailure } from '../../stores/premiumStore';
import { formatPrice } from './formatPrice';

const PERIOD_TITLES = { yearly: 'Yearly', monthly: 'Monthly' };

interface ProductListProps {
  query: UseQueryResult<Product[]>;
  selectedProduct: Product | undefined;
  onSelect: (product: Product) => void;
}

/** Rounds down, so that the saving is never overstated. */
function getSavingPercentage(yearly: Product | undefined, monthly: Product | undefined): number {
  return yearly && monthly ? Math.floor((1 - yearly.price / (monthly.price * 12)) * 100) : 0;
}

export function ProductList({ query, selectedProduct, onSelect }: ProductListProps): ReactElement {
  const colors = useColors();
  if (query.isFetching) return <LoadingIndicator />;
  if (!query.data?.length) {
    const isOffline = getBillingFailure(query.error) === 'offline';
    return (
      <Card role="alert" style={styles.failure}>
        <IconTile icon={isOffline ? 'cloud-offline' : 'storefront'} color="red" />
        <AppText variant="strong" isCentered>
          {isOffline ? BILLING_MESSAGES.offline : BILLING_MESSAGES.unavailable}
        </AppText>
        <PillButton
          label="Retry"
          icon="refresh"
          variant="neutral"
          isCompact
          onPress={() => void query.refetch()}
        />
      </Card>
    );
  }

  const yearly = query.data.find(({ period }) => period === 'yearly');
  const monthly = query.data.find(({ period }) => period === 'monthly');
  const saving = getSavingPercentage(yearly, monthly);
  return (
    <Column gap="md" role="radiogroup" aria-label="Plan">
      {[yearly, monthly].map((product) => {
        if (!product) return null;
        const isSelected = product === selectedProduct;

        return (
          <Card
            key={product.id}
            style={[styles.card, { borderColor: isSelected ? colors.accentText : colors.card }]}
          >
            <ListRow
              role="radio"
              aria-checked={isSelected}
              title={PERIOD_TITLES[product.period]}
              subtitle={formatPrice(product)}
              trailing={
                <>
                  {product === yearly && saving > 0 && (
                    <Tag label={`Save ${saving}%`} variant="correct" />
                  )}
                  <RadioMark isSelected={isSelected} />
                </>
              }
              onPress={() => onSelect(product)}
            />
          </Card>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: 2 },
  failure: { alignItems: 'center' },
});
