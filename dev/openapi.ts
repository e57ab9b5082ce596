import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import * as contract from '@quadhop/contract';
import { z } from 'zod';
import manifest from '../package.json' with { type: 'json' };

export const OPENAPI_FILE = new URL('../docs/openapi.json', import.meta.url);

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });
const jpeg = { type: 'string', contentMediaType: 'image/jpeg' } as const;

function requestOf({ method, path, input, upload }: contract.Endpoint): RouteConfig['request'] {
  const params = path.includes(':id') ? z.object({ id: z.uuid() }) : undefined;
  if (upload) {
    const schema = { type: 'object' as const, properties: { photo: jpeg }, required: ['photo'] };
    return { params, body: { required: true, content: { 'multipart/form-data': { schema } } } };
  }
  if (method === 'get') return { params, query: input as z.ZodObject | undefined };
  return { params, body: input && { required: true, content: json(input) } };
}

export function openApiText(): string {
  // Whole bodies become components, named as in the contract. Their parts stay inline, since the
  // generator cannot express a reference that may be null.
  const bodies = Object.values(contract.endpoints).flatMap(({ method, input, output }) =>
    method === 'get' ? [output] : [input, output],
  );
  for (const [id, value] of Object.entries(contract)) {
    if (value instanceof z.ZodType && [...bodies, contract.ErrorBody].includes(value)) {
      z.globalRegistry.add(value, { id });
    }
  }

  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const [name, endpoint] of Object.entries(contract.endpoints)) {
    const { method, path, summary, output } = endpoint;
    registry.registerPath({
      method,
      path: contract.API_PREFIX + path.replace(':id', '{id}'),
      operationId: name,
      summary,
      tags: path.split('/').slice(1, 2),
      security: endpoint.public ? [] : [{ session: [] }],
      request: requestOf(endpoint),
      responses: {
        200: {
          description: 'Done',
          content: output === 'jpeg' ? { 'image/jpeg': { schema: jpeg } } : json(output),
        },
        default: { description: 'Refused', content: json(contract.ErrorBody) },
      },
    });
  }

  const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Quadhop API', version: manifest.version, description: manifest.description },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}

if (process.argv[1] === fileURLToPath(import.meta.url)) writeFileSync(OPENAPI_FILE, openApiText());
