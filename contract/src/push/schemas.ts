import { z } from 'zod';
import { BILL_KINDS, LEDGER_GROUPS, SUPPORTED_SOURCE } from '../books';
import { MAX_PASSWORD_LENGTH } from '../phoneApi';
import {
  amountField,
  balanceField,
  dayField,
  defineCodeField,
  defineEnumField,
  idField,
  longTextField,
  nameField,
  nullableDayField,
  nullableIdField,
  nullableTextField,
  optionalAmountField,
  quantityField,
  rateField,
  sideField,
  textField,
} from './fields';

/** The limit of each array. */
export const MAX_ROW_COUNT = 1_000_000;
export const MAX_PUSH_BYTES = 256 * 1024 * 1024;

const { product, majorVersion } = SUPPORTED_SOURCE;

/** The part of a company push that is not rows. */
export const pushHeaderSchema = z.object({
  source: z.object({
    product: nameField.refine(
      (name) => name.toLowerCase() === product,
      `Unsupported product. Expected "${product}".`,
    ),
    version: z.coerce
      .string()
      .trim()
      .regex(
        new RegExp(`^${majorVersion}(\\.|$)`),
        `Unsupported version. Expected ${majorVersion}.x.`,
      ),
  }),
  company: z
    .object({
      name: nameField,
      fyStart: dayField,
      fyEnd: dayField,
      currency: defineCodeField('ISO 4217', 3),
      country: defineCodeField('ISO 3166-1', 2),
    })
    .refine(({ fyStart, fyEnd }) => fyStart <= fyEnd, {
      path: ['fyEnd'],
      message: 'Expected a date on or after fyStart.',
    }),
});

const ledgerSchema = z
  .object({
    id: idField,
    name: nameField,
    group: defineEnumField(LEDGER_GROUPS),
    openingBalance: balanceField,
    openingSide: sideField,
    closingBalance: balanceField,
    closingSide: sideField,
    contactId: nullableIdField,
  })
  .refine((ledger) => ledger.openingSide !== null || ledger.openingBalance === 0, {
    path: ['openingSide'],
    message: 'Required unless openingBalance is zero.',
  })
  .refine((ledger) => ledger.closingSide !== null || ledger.closingBalance === 0, {
    path: ['closingSide'],
    message: 'Required unless closingBalance is zero.',
  })
  .transform((ledger) => ({
    ...ledger,
    openingSide: ledger.openingSide ?? 'Dr',
    closingSide: ledger.closingSide ?? 'Dr',
  }));

/** The schema of one row of each array of a company push. */
export const pushRowSchemas = {
  ledgers: ledgerSchema,
  entries: z.object({
    id: idField,
    ledgerId: idField,
    date: dayField,
    voucherType: textField,
    voucherNo: textField,
    narration: longTextField,
    debit: optionalAmountField,
    credit: optionalAmountField,
  }),
  products: z.object({
    id: idField,
    code: textField,
    name: nameField,
    group: textField,
    unit: textField,
    stockQty: quantityField,
    purchaseRate: rateField,
    saleRate: rateField,
    mrp: rateField,
    lastMovement: nullableDayField,
  }),
  bills: z.object({
    id: idField,
    ledgerId: idField,
    kind: defineEnumField(BILL_KINDS),
    billNo: textField,
    billDate: dayField,
    dueDate: dayField,
    pendingAmount: amountField,
  }),
  contacts: z.object({
    id: idField,
    ledgerId: idField,
    name: textField,
    phone: nullableTextField,
    mobile: nullableTextField,
    email: nullableTextField,
    address: longTextField,
  }),
};

export const userPushSchema = z.object({
  displayName: nameField,
  password: z
    .string()
    .max(MAX_PASSWORD_LENGTH)
    .nullish()
    .describe('Missing, null or empty keeps the password of an existing user'),
  permissions: z.array(z.object({ companyId: idField, modules: z.array(z.string()) })),
});
export type UserPush = z.infer<typeof userPushSchema>;
