import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { OPENAPI_FILE, openApiText } from '../../dev/openapi';

test('docs/openapi.json matches the endpoint table', () => {
  const written = JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'));
  expect(written, 'Regenerate it with `npm run openapi`').toEqual(JSON.parse(openApiText()));
});
