import { errorBody, routes, type Route } from '@smart-lock/api';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const { $schema: _dialect, ...converted } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return converted;
}

function parameters(place: 'path' | 'query', schema: z.ZodObject | undefined): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = jsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function requestBody({ body, upload }: Route): object | undefined {
  if (upload) return { required: true, content: { [upload]: {} } };
  if (!body) return undefined;
  return {
    required: !body.safeParse({}).success,
    content: { 'application/json': { schema: jsonSchema(body, 'input') } },
  };
}

function success({ response, download }: Route): object {
  if (download) return { 200: { description: 'A file', content: { [download]: {} } } };
  if (!response) return { 204: { description: 'Done' } };
  return {
    200: { description: 'Done', content: { 'application/json': { schema: jsonSchema(response, 'output') } } },
  };
}

function security({ caller, scope }: Route): object[] {
  if (caller === 'anyone') return [];
  return scope ? [{ [caller]: [] }, { apiKey: [scope] }] : [{ [caller]: [] }];
}

function bearer(description: string): object {
  return { type: 'http', scheme: 'bearer', description };
}

/** Made from the route definitions that the server validates with and the typed client calls. */
export function openApiDocument(serverUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, route] of Object.entries<Route>(routes)) {
    (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method.toLowerCase()] = {
      operationId,
      summary: route.summary,
      tags: [route.path.split('/')[1]],
      security: security(route),
      parameters: [...parameters('path', route.params), ...parameters('query', route.query)],
      requestBody: requestBody(route),
      responses: { ...success(route), '4XX': { $ref: '#/components/responses/Refused' } },
    };
  }
  const refused = { 'application/json': { schema: jsonSchema(errorBody, 'output') } };
  return {
    openapi: '3.1.0',
    info: { title: 'Smart Lock Controller', version: '1' },
    servers: [{ url: serverUrl }],
    paths,
    components: {
      responses: { Refused: { description: 'Refused, and nothing was changed', content: refused } },
      securitySchemes: {
        user: bearer('The token from signing in'),
        apiKey: bearer("A site's API key, within its scopes"),
        bridge: bearer("A paired bridge's credential"),
      },
    },
  };
}
