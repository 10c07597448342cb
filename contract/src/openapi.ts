import { z } from 'zod';
import { ERROR_STATUS, errorResponseSchema, type ErrorCode } from './errors';
import {
  companyListSchema,
  companySchema,
  credentialsSchema,
  signInResponseSchema,
  UNCOMPRESSED_LENGTH_HEADER,
} from './phoneApi';
import { pushHeaderSchema, pushRowSchemas, userPushSchema } from './push/schemas';
import { SECTIONS, snapshotHeaderSchema } from './snapshot';

interface Operation {
  summary: string;
  credential?: 'userToken' | 'installationKey';
  request?: z.ZodType;
  /** Without one, success is 204. */
  response?: z.ZodType;
  errors?: ErrorCode[];
}

const BODY_ERRORS: ErrorCode[] = [
  'badRequest',
  'payloadTooLarge',
  'unsupportedEncoding',
  'validationFailed',
];

const companyPushSchema = pushHeaderSchema.extend({
  ...Object.fromEntries(SECTIONS.map((name) => [name, z.array(pushRowSchemas[name]).nullish()])),
  ledgers: z.array(pushRowSchemas.ledgers),
});

const snapshotRowsSchema = z
  .array(z.looseObject({ id: z.string() }))
  .describe("Rows with the fields that the user's modules reveal. See snapshot-format.md.");
const snapshotSchema = snapshotHeaderSchema.extend(
  Object.fromEntries(SECTIONS.map((name) => [name, snapshotRowsSchema])),
);

function toJsonSchema(schema: z.ZodType) {
  return { ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined };
}

const describeJson = (schema: object) => ({ 'application/json': { schema } });

function describeOperation({ summary, credential, request, response, errors = [] }: Operation) {
  const errorCodes = [
    ...errors,
    ...(request ? BODY_ERRORS : []),
    ...(credential ? (['unauthorized'] as const) : []),
  ];
  const errorContent = describeJson({ $ref: '#/components/schemas/Error' });
  return {
    summary,
    security: credential ? [{ [credential]: [] }] : [],
    requestBody: request && { required: true, content: describeJson(toJsonSchema(request)) },
    responses: {
      [response ? 200 : 204]: {
        description: 'Success',
        content: response && describeJson(toJsonSchema(response)),
      },
      ...Object.fromEntries(
        errorCodes.map((code) => [
          ERROR_STATUS[code],
          { description: code, content: errorContent },
        ]),
      ),
    },
  };
}

const describePathParameter = (name: string) => [
  { name, in: 'path', required: true, schema: { type: 'string' } },
];

export function buildOpenApiDocument() {
  return {
    openapi: '3.1.0',
    info: { title: 'Carryfolio API', version: '1' },
    paths: {
      '/health': {
        get: describeOperation({
          summary: 'Check that the database answers',
          response: z.object({ status: z.literal('ok') }),
          errors: ['unavailable'],
        }),
      },
      '/auth/sign-in': {
        post: describeOperation({
          summary: 'Exchange a user ID and password for a token',
          request: credentialsSchema,
          response: signInResponseSchema,
          errors: ['invalidCredentials', 'tooManyAttempts'],
        }),
      },
      '/auth/sign-out': {
        post: describeOperation({ summary: 'End the token', credential: 'userToken' }),
      },
      '/companies': {
        get: describeOperation({
          summary: "List the user's companies",
          credential: 'userToken',
          response: companyListSchema,
        }),
      },
      '/companies/{id}/snapshot': {
        parameters: describePathParameter('id'),
        get: describeOperation({
          summary: `Download a company, gzipped. ${UNCOMPRESSED_LENGTH_HEADER} gives its size`,
          credential: 'userToken',
          response: snapshotSchema,
          errors: ['companyForbidden'],
        }),
      },
      '/desktop/companies/{id}': {
        parameters: describePathParameter('id'),
        put: describeOperation({
          summary: 'Replace a company atomically',
          credential: 'installationKey',
          request: companyPushSchema,
          response: companySchema,
        }),
        delete: describeOperation({ summary: 'Remove a company', credential: 'installationKey' }),
      },
      '/desktop/users/{userId}': {
        parameters: describePathParameter('userId'),
        put: describeOperation({
          summary: 'Create or replace a user and their permissions',
          credential: 'installationKey',
          request: userPushSchema,
          response: z.object({ userId: z.string() }),
          errors: ['userIdTaken'],
        }),
        delete: describeOperation({ summary: 'Remove a user', credential: 'installationKey' }),
      },
    },
    components: {
      schemas: { Error: toJsonSchema(errorResponseSchema) },
      securitySchemes: {
        userToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        installationKey: { type: 'http', scheme: 'bearer' },
      },
    },
  };
}
