import { toAsciiDigits } from '@carryfolio/contract/digits';
import { z } from 'zod';

const dayCountSchema = z
  .string()
  .trim()
  .overwrite(toAsciiDigits)
  .regex(/^0*\d{1,4}$/, 'Enter a whole number from 0 to 9999.')
  .transform(Number);

export const customRangeSchema = z
  .object({ fromDays: dayCountSchema, toDays: dayCountSchema })
  .refine(({ fromDays, toDays }) => fromDays <= toDays, {
    path: ['toDays'],
    message: 'To cannot be less than From.',
  });
