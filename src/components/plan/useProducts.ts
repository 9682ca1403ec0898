import { useEffect, useState } from 'react';
import type { BillingService, Product } from '../../services/billing/BillingService';

export interface ProductQuery {
  status: 'loading' | 'failed' | 'loaded';
  products: Product[];
  reloadProducts: () => void;
}

export function useProducts(billing: BillingService): ProductQuery {
  const [status, setStatus] = useState<ProductQuery['status']>('loading');
  const [products, setProducts] = useState<Product[]>([]);

  useEffect(() => {
    if (status === 'loading') {
      billing.listProducts().then(
        loadedProducts => {
          setProducts(loadedProducts);
          setStatus(loadedProducts.length > 0 ? 'loaded' : 'failed');
        },
        () => setStatus('failed'),
      );
    }
  }, [billing, status]);

  return { status, products, reloadProducts: () => setStatus('loading') };
}
