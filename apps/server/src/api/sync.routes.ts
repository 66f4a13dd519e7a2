import type { FastifyInstance } from 'fastify';

export function addSyncRoutes(_app: FastifyInstance) {}
