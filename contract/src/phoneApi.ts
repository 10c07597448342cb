import { z } from 'zod';

/** Response header of a snapshot download: the size of the body after decompression, in bytes. */
export const UNCOMPRESSED_LENGTH_HEADER = 'X-Uncompressed-Length';

export const MAX_PASSWORD_LENGTH = 1024;

/** The messages appear beside the fields of the sign-in form. */
export const credentialsSchema = z.object({
  userId: z.string().trim().min(1, 'Enter your user ID.').max(100, 'This user ID is too long.'),
  password: z
    .string()
    .min(1, 'Enter your password.')
    .max(MAX_PASSWORD_LENGTH, 'This password is too long.'),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  fyStart: z.iso.date(),
  fyEnd: z.iso.date(),
  lastEntryDate: z.iso.date(),
  currency: z.string(),
  country: z.string(),
});
export type Company = z.infer<typeof companySchema>;

const listedCompanySchema = companySchema.extend({
  dataVersion: z.int(),
  pushedAt: z.iso.datetime(),
  // Not an enum: an installed app must accept a reply that names a module added later.
  modules: z.array(z.string()),
});
export type ListedCompany = z.infer<typeof listedCompanySchema>;

export const companyListSchema = z.array(listedCompanySchema);

export const signInResponseSchema = z.object({
  token: z.string(),
  displayName: z.string(),
  authUid: z.string(),
  expiresAt: z.iso.datetime(),
  companies: companyListSchema,
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;
