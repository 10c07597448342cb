import type { Product } from '@carryfolio/contract/books';
import { formatQuantity, type MoneyLocale } from '../../core/format/numbers';
import { isolateDirection } from '../../core/format/text';

type Stock = Pick<Product, 'stockQty' | 'unit'>;

export function formatStock({ stockQty, unit }: Stock, locale: MoneyLocale): string {
  // Without the sign, 39 of "10 boxes" would read as "39 10 boxes".
  const separator = /^\d/.test(unit) ? ' × ' : ' ';
  return `${formatQuantity(stockQty, locale)}${separator}${isolateDirection(unit)}`.trim();
}

/** Returns null when the product is in stock. */
export function getStockWarning({ stockQty }: Stock): string | null {
  const quantity = Number(stockQty);
  if (quantity > 0) return null;
  return quantity === 0 ? 'Out of stock' : 'Negative stock';
}
