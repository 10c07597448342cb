import { formatCount, formatMoney, type MoneyLocale } from '../../core/format/numbers';
import { countProducts } from '../../local-db/repositories/products';
import type { ProductFilter, ProductRow } from '../../local-db/rows';
import {
  defineReport,
  describeSearch,
  type ColumnDefinition,
  type ReportReader,
} from '../sharing/Report';
import { createProductSource } from './productSource';
import { formatStock } from './stock';

export const RATE_LABELS = [
  { field: 'purchaseRate', label: 'Purchase' },
  { field: 'saleRate', label: 'Sale' },
  { field: 'mrp', label: 'MRP' },
] as const;

export function defineProductReport(
  filter: ProductFilter,
  locale: MoneyLocale,
  options: { includesPurchaseRates: boolean },
): ReportReader {
  const rates = RATE_LABELS.filter(
    ({ field }) => options.includesPurchaseRates || field !== 'purchaseRate',
  );
  return defineReport({
    source: {
      ...createProductSource(filter),
      readSummary: (reader) => countProducts(reader, filter.search),
    },
    columns: [
      { label: 'Code', kind: 'text', formatCell: (row) => row.code },
      { label: 'Product', kind: 'text', formatCell: (row) => row.name },
      { label: 'Stock', kind: 'quantity', formatCell: (row) => formatStock(row, locale) },
      ...rates.map(({ field, label }): ColumnDefinition<ProductRow> => ({
        label,
        kind: 'figure',
        formatCell: (row) => formatMoney(row[field], locale),
      })),
    ],
    describeSummary: (productCount) => ({
      title: 'Product List',
      filters: [`Ordered by ${filter.order}`, describeSearch(filter.search)],
      rowCount: productCount,
      totals: [{ label: 'Items', value: formatCount(productCount, locale) }],
    }),
  });
}
