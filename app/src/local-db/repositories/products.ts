import type { Product } from '@carryfolio/contract/books';
import type { SnapshotReader } from '../Cache';
import type { ItemOrder, ProductFilter, ProductRow } from '../rows';
import { countRows, matchSearch, selectPage, selectRows } from './query';

const PRODUCT_COLUMNS = `
  id, code, name, product_group AS "group", unit, stock_qty AS stockQty,
  purchase_rate AS purchaseRate, sale_rate AS saleRate, mrp, last_movement AS lastMovement`;

const SORT_COLUMNS: Record<ItemOrder, string> = { name: 'position', code: 'code_position' };

export function listProducts(
  reader: SnapshotReader,
  { search, order }: ProductFilter,
  after: ProductRow | null,
): Promise<ProductRow[]> {
  const select = `SELECT ${SORT_COLUMNS[order]} AS position, ${PRODUCT_COLUMNS} FROM products`;
  const conditions = matchSearch(search);
  // Unary plus disables the index. A search through it would seek every row that it rejects.
  const sortColumn =
    order === 'code' && conditions.length > 0 ? '+code_position' : SORT_COLUMNS[order];
  return selectPage(reader, select, conditions, after, sortColumn);
}

export function countProducts(reader: SnapshotReader, search = ''): Promise<number> {
  return countRows(reader, 'products', matchSearch(search));
}

export async function findProduct(
  reader: SnapshotReader,
  productId: string,
): Promise<Product | null> {
  const select = `SELECT ${PRODUCT_COLUMNS} FROM products`;
  const [product] = await selectRows<Product>(reader, select, [['id = ?', productId]], 'LIMIT 1');
  return product ?? null;
}
