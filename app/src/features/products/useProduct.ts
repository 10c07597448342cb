import { findProduct } from '../../local-db/repositories/products';
import { useBooksQuery } from '../companies/useBooks';

export function useProduct(productId: string) {
  return useBooksQuery(['product', productId], (reader) => findProduct(reader, productId));
}
