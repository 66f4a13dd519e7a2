import type { FastifyInstance } from 'fastify';

export function addTemplateRoutes(_app: FastifyInstance) {}
