import swagger from '@fastify/swagger';
import { errorBodySchema, type Route } from '@loadgate/shared';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../../package.json';

const binary = z.string().meta({ format: 'binary' });

function formSchema({ fields, files }: NonNullable<Route['form']>) {
  const fileShape = Object.fromEntries(
    files.map((name, index) => [name, index === 0 ? binary : binary.optional()]),
  );
  return z.object({ ...(fields instanceof z.ZodObject && fields.shape), ...fileShape });
}

export function describeRoute(route: Route): FastifySchema {
  const body = route.form ? formSchema(route.form) : route.body;
  return {
    summary: route.summary,
    description: route.access === 'public' ? 'Needs no token.' : `Roles: ${route.access.join(', ')}.`,
    tags: route.path.split('/').slice(1, 2),
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(body && { body }),
    ...(route.form && { consumes: ['multipart/form-data'] }),
    response: {
      [route.status ?? 200]:
        route.reply === 'file' ? { content: { '*/*': { schema: binary } } } : route.reply,
      default: errorBodySchema,
    },
  };
}

export async function serveOpenApi(app: FastifyInstance) {
  // Fastify's schemas only feed the document: `implement` does the checking, in the caller's language.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Loadgate', version, description: 'Pre-loading vehicle inspections.' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
