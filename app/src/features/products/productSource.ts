import { countProducts, listProducts } from '../../local-db/repositories/products';
import type { ProductFilter, ProductRow } from '../../local-db/rows';
import type { ListSource } from '../companies/ListSource';

/** A search has no `productCount`, which would need a scan of every product on each keystroke. */
export function createProductSource(
  filter: ProductFilter,
): ListSource<ProductRow, { productCount: number | null }> {
  return {
    key: ['products', filter],
    readSummary: async (reader) => ({
      productCount: filter.search ? null : await countProducts(reader),
    }),
    readRows: (reader, after) => listProducts(reader, filter, after),
  };
}
