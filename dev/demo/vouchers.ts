import type { Hundredths } from '@carryfolio/contract/amount';
import type { LedgerEntry } from '@carryfolio/contract/books';
import { compareDays, type CalendarDay } from '@carryfolio/contract/calendarDay';

const NUMBER_PREFIXES = { Sales: 'S', Purchase: 'P', Receipt: 'R', Payment: 'PY' };

export interface Voucher {
  voucherType: keyof typeof NUMBER_PREFIXES;
  date: CalendarDay;
  debitLedgerId: string;
  creditLedgerId: string;
  amount: Hundredths;
  narration: string;
}

/** Numbers `vouchers` by type in date order. */
export function numberVouchers(vouchers: Voucher[]): Map<Voucher, string> {
  const lastNumbers = { Sales: 1000, Purchase: 500, Receipt: 100, Payment: 100 };
  return new Map(
    vouchers
      .toSorted((a, b) => compareDays(a.date, b.date))
      .map((voucher) => {
        lastNumbers[voucher.voucherType] += 1;
        return [
          voucher,
          `${NUMBER_PREFIXES[voucher.voucherType]}-${lastNumbers[voucher.voucherType]}`,
        ];
      }),
  );
}

/** Posts each voucher as one debit and one credit entry. */
export function postVouchers(voucherNumbers: Map<Voucher, string>): Partial<LedgerEntry>[] {
  return [...voucherNumbers].flatMap(([voucher, voucherNo]) => {
    const { date, voucherType, narration, amount } = voucher;
    return [
      { ledgerId: voucher.debitLedgerId, date, voucherType, voucherNo, narration, debit: amount },
      { ledgerId: voucher.creditLedgerId, date, voucherType, voucherNo, narration, credit: amount },
    ];
  });
}
