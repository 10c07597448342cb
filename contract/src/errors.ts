import { z } from 'zod';

/** Each error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  badRequest: 400,
  invalidCredentials: 401,
  unauthorized: 401,
  companyForbidden: 403,
  notFound: 404,
  userIdTaken: 409,
  payloadTooLarge: 413,
  unsupportedEncoding: 415,
  validationFailed: 422,
  tooManyAttempts: 429,
  internalError: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

const problemSchema = z.object({ path: z.string(), message: z.string() });
export type Problem = z.infer<typeof problemSchema>;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  problems: z.array(problemSchema).optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
