import { repeatRows } from '../support/sampleBooks';
import { getDaysAgo } from './fixtures';

const LONG_NAME = 'Aadinath Shree Mahalaxmi Wholesale Grain & Provision Merchants Pvt Ltd';
const HUGE_AMOUNT = 99_99_99_99_999_99;
const NARRATIONS = [
  'short <2 cartons>',
  'Returned after a count at the gate. '.repeat(12),
  'W'.repeat(90),
  'चावल और दाल की अठारह बोरियाँ भेजी गईं',
  'دفعة على الحساب عن الفاتورة 17',
  'மளிகைப் பொருட்கள் அனுப்பப்பட்டன',
];

/** The longest names, widest amounts and other scripts that every layout must hold. */
export const EXTREME_BOOKS = {
  company: { name: 'श्री त्रिवेणी ट्रेडर्स and Sons Agricultural Produce Distributors Limited' },
  ledgers: [LONG_NAME, 'Cash $& <b>Carry</b>', 'લક્ષ્મી સ્ટોર્સ', 'مؤسسة النور للتجارة'].map(
    (name) => ({ name, openingBalance: 1_250_50 }),
  ),
  entries: [
    { debit: HUGE_AMOUNT, voucherType: 'Sales Invoice (Export)', voucherNo: 'EXP/2026-27/000123' },
    { credit: HUGE_AMOUNT },
    { debit: HUGE_AMOUNT - 2_000_00 },
    ...repeatRows(18, (index) => ({
      date: getDaysAgo(100 - index),
      debit: 10_00,
      narration: NARRATIONS[index % 6],
    })),
    { date: getDaysAgo(1), narration: 'This narration is longer than a page. '.repeat(80) },
  ],
  products: [
    {
      name: LONG_NAME,
      code: 'SKU-0000000012345',
      unit: '10 boxes x 20 bags',
      stockQty: '-1234567.125',
      purchaseRate: HUGE_AMOUNT,
      saleRate: HUGE_AMOUNT,
      mrp: HUGE_AMOUNT,
    },
    { name: 'बासमती चावल', stockQty: '0' },
  ],
  bills: [
    { billNo: 'EXP/2026-27/000123', pendingAmount: HUGE_AMOUNT },
    ...repeatRows(80, (index) => ({
      ledgerId: `L${4 - (index % 4)}`,
      dueDate: getDaysAgo(100 - index * 2),
      pendingAmount: index === 1 ? -1_500_00 : 2_500_00,
    })),
    { kind: 'payable', pendingAmount: HUGE_AMOUNT },
  ],
  contacts: [
    {
      name: LONG_NAME,
      mobile: '9876543210',
      email: `${'accounts.'.repeat(6)}team@shop.example`,
      address: 'Shop 12\nMarket Yard, Pune',
    },
    { ledgerId: 'L4', name: 'أحمد', mobile: '+9118765432' },
  ],
};
