import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Product } from '../../services/billing/Billing';
import { useAppContext } from '../AppContext';

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useAppContext().services;
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
}
