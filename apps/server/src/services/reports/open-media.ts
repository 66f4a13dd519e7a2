import { extname } from 'node:path';
import { isMediaPath } from '../../adapters/media-store';
import type { Resources } from '../../context';
import { ownerOfPath } from '../access/media-paths';
import type { Caller } from '../access/policy';
import { found, notFound } from '../refusal';
import { findInspection } from './read-report';

const MIME_TYPES: Partial<Record<string, string>> = {
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.webp': 'image/webp',
  '.pdf': 'application/pdf',
};

async function mayRead({ db }: Resources, caller: Caller, path: string): Promise<boolean> {
  const { inspectionId, orgId } = ownerOfPath(path);
  if (inspectionId) return (await findInspection(db, caller, inspectionId)) !== undefined;
  return orgId === caller.orgId && caller.role !== 'carrier';
}

export async function openMedia(ctx: Resources, caller: Caller, path: string) {
  const mimeType = MIME_TYPES[extname(path)];
  if (!mimeType || !isMediaPath(path) || !(await mayRead(ctx, caller, path))) throw notFound();
  const { stream, size } = found(await ctx.media.open(path));
  return { content: stream, size, mimeType };
}
