import type { FastifyInstance } from 'fastify';

export function addSheetRoutes(_app: FastifyInstance) {}
