import type { Hundredths } from '@carryfolio/contract/amount';
import type { BillKind, OutstandingBill } from '@carryfolio/contract/books';
import { addDays, countDaysBetween, type DateRange } from '@carryfolio/contract/calendarDay';
import { BANK_LEDGERS, EXPENSE_LEDGERS, type LedgerIdentity } from './masterData';
import type { BusinessProfile } from './profiles';
import type { Random } from './random';
import { numberVouchers, postVouchers, type Voucher } from './vouchers';

const CREDIT_DAYS = 30;
const MEAN_UNPAID_AGE_DAYS = 55;

interface TransactionOptions {
  profile: BusinessProfile;
  random: Random;
  period: DateRange;
  parties: Record<BillKind, LedgerIdentity[]>;
  /** Last year's unpaid bills, which are settled early in `period`. */
  openingBills: OutstandingBill[];
  entryCount: number;
  billCount: number;
}

/** Generates balanced entries, a fifth of them in the Sales ledger, and the bills left unpaid. */
export function generateTransactions(options: TransactionOptions) {
  const { profile, period, parties, openingBills, entryCount, billCount } = options;
  const { nextFraction, nextInteger, pickItem } = options.random;
  const lastDayIndex = countDaysBetween(period.from, period.to);
  const toDate = (dayIndex: number) => addDays(period.from, dayIndex);
  const describePayment = () =>
    `${pickItem(profile.paymentMethods)} ${nextInteger(100_000, 999_999)}`;

  function createInvoice(kind: BillKind) {
    const ledgerId = pickItem(parties[kind]).id;
    const dayIndex = nextInteger(0, lastDayIndex);
    const goods = pickItem(profile.goods);
    const quantity = nextInteger(4, 60) * (kind === 'payable' ? 2 : 1);
    const voucher: Voucher = {
      ...(kind === 'receivable'
        ? { voucherType: 'Sales', debitLedgerId: ledgerId, creditLedgerId: 'sales' }
        : { voucherType: 'Purchase', debitLedgerId: 'purchases', creditLedgerId: ledgerId }),
      date: toDate(dayIndex),
      amount: quantity * nextInteger(1_150, 4_600) * profile.priceScale,
      narration: `${goods.name}, ${quantity} ${goods.unit}`,
    };
    // Recent invoices rank highest, and an exponential tail leaves a few old ones unpaid.
    const unpaidRank = dayIndex - MEAN_UNPAID_AGE_DAYS * Math.log(nextFraction());
    return { kind, ledgerId, dayIndex, voucher, unpaidRank };
  }

  function createSettlement(
    { kind, ledgerId }: Pick<OutstandingBill, 'kind' | 'ledgerId'>,
    amount: Hundredths,
    billDayIndex: number,
  ): Voucher {
    const bankId = pickItem(BANK_LEDGERS).id;
    return {
      ...(kind === 'receivable'
        ? { voucherType: 'Receipt', debitLedgerId: bankId, creditLedgerId: ledgerId }
        : { voucherType: 'Payment', debitLedgerId: ledgerId, creditLedgerId: bankId }),
      date: toDate(nextInteger(billDayIndex, Math.min(billDayIndex + 50, lastDayIndex))),
      amount,
      narration: describePayment(),
    };
  }

  const saleCount = Math.floor(entryCount / 5);
  const invoices = [
    ...Array.from({ length: saleCount }, () => createInvoice('receivable')),
    ...Array.from({ length: saleCount / 3 }, () => createInvoice('payable')),
  ].sort((a, b) => b.unpaidRank - a.unpaidRank);

  const vouchers = openingBills.map((bill) => createSettlement(bill, bill.pendingAmount, 0));
  const pendingAmounts = invoices
    .slice(0, billCount)
    .map(({ voucher }) => (nextFraction() < 0.2 ? Math.floor(voucher.amount / 2) : voucher.amount));
  for (const [index, invoice] of invoices.entries()) {
    const paidAmount = invoice.voucher.amount - (pendingAmounts[index] ?? 0);
    vouchers.push(invoice.voucher);
    if (paidAmount > 0) vouchers.push(createSettlement(invoice, paidAmount, invoice.dayIndex));
  }
  while (vouchers.length * 2 < entryCount) {
    vouchers.push({
      voucherType: 'Payment',
      debitLedgerId: pickItem(EXPENSE_LEDGERS).id,
      creditLedgerId: pickItem(BANK_LEDGERS).id,
      date: toDate(nextInteger(0, lastDayIndex)),
      amount: nextInteger(15, 400) * 100 * profile.priceScale,
      narration: describePayment(),
    });
  }

  const voucherNumbers = numberVouchers(vouchers);
  const bills = invoices.slice(0, billCount).map(({ kind, ledgerId, voucher }, index) => ({
    kind,
    ledgerId,
    billNo: voucherNumbers.get(voucher),
    billDate: voucher.date,
    dueDate: addDays(voucher.date, CREDIT_DAYS),
    pendingAmount: pendingAmounts[index],
  }));
  return { entries: postVouchers(voucherNumbers), bills };
}
