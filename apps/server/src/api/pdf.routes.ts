import type { FastifyInstance } from 'fastify';

export function addPdfRoutes(_app: FastifyInstance) {}
