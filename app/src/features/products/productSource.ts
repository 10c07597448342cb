import { countProducts, listProducts } from '../../local-db/repositories/products';
import type { ProductFilter, ProductRow } from '../../local-db/rows';
import type { ListSource } from '../companies/ListSource';

export function createProductSource(
  filter: ProductFilter,
): ListSource<ProductRow, { productCount: number }> {
  return {
    key: ['products', filter],
    readSummary: async (reader, allRows) => ({
      productCount: allRows?.length ?? (await countProducts(reader, filter.search)),
    }),
    readRows: (reader, after) => listProducts(reader, filter, after),
  };
}
