import type { FastifyInstance } from 'fastify';

export function addImportRoutes(_app: FastifyInstance) {}
