import type { FastifyInstance } from 'fastify';

export function addMasterDataRoutes(_app: FastifyInstance) {}
