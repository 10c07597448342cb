import { buildOpenApiDocument } from '@carryfolio/contract/openapi';
import { expect, test } from 'vitest';
import { listServerRoutes } from '../support/serverRoutes';

test('the OpenAPI document describes every route', () => {
  const routes = Object.entries(buildOpenApiDocument().paths).flatMap(([path, operations]) =>
    Object.keys(operations)
      .filter((key) => key !== 'parameters')
      .map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/, ':$1')}`),
  );
  expect(routes.sort()).toEqual(listServerRoutes());
});

test('docs/openapi.json is current; `npm run openapi` rewrites it', async () => {
  await expect(`${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});
