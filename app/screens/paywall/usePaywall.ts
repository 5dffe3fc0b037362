import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { BILLING_MESSAGES, getRestoreMessage } from '../../components/billingMessages';
import { useAsyncAction } from '../../components/useAsyncAction';
import type { Product } from '../../services/billing/Billing';
import { useAppContext } from '../../stores/AppContext';
import { useProducts } from '../../stores/queries/billingQueries';

type Transaction = 'purchase' | 'restore';

interface Paywall {
  productsQuery: UseQueryResult<Product[]>;
  selectedProduct: Product | undefined;
  selectProduct: (product: Product) => void;
  pendingTransaction: Transaction | null;
  errorMessage: string | null;
  runTransaction: (transaction: Transaction) => void;
}

export function usePaywall(): Paywall {
  const { purchaseProduct, restorePurchases } = useAppContext().premiumStore.getState();
  const productsQuery = useProducts();
  const [selectedPeriod, setSelectedPeriod] = useState<Product['period']>('yearly');
  const [pendingTransaction, setPendingTransaction] = useState<Transaction | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const selectedProduct =
    productsQuery.data?.find(({ period }) => period === selectedPeriod) ?? productsQuery.data?.[0];

  const { runAction } = useAsyncAction(async (transaction: Transaction) => {
    const isPurchase = transaction === 'purchase' && selectedProduct !== undefined;
    setErrorMessage(null);
    setPendingTransaction(transaction);
    const outcome = await (isPurchase ? purchaseProduct(selectedProduct.id) : restorePurchases());
    setPendingTransaction(null);
    if (outcome !== 'unlocked')
      setErrorMessage(isPurchase ? BILLING_MESSAGES[outcome] : getRestoreMessage(outcome));
  });

  return {
    productsQuery,
    selectedProduct,
    selectProduct: ({ period }) => setSelectedPeriod(period),
    pendingTransaction,
    errorMessage,
    runTransaction: runAction,
  };
}
