import { readMedia } from '../adapters/media-store';
import { connect } from './test-client';
import { setUpGate, sha256, uploadFiles } from './test-gate';
import type { TestServer } from './test-server';

/** An organisation with a refusal, a remark and a pass, each with its files and PDF. */
export async function fillInstallation(server: TestServer) {
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  for (const nok of [['tyres'], ['horn'], []] as const) {
    const sent = await gate.submit({ nok: [...nok], comment: 'Two lines\nالإطار "quoted" \\ \u2028 🚚' });
    await uploadFiles(org.inspector, sent);
    await org.manager.api.reports.pdf({ params: sent });
  }
  return { org, gate };
}

/** All that this admin can read, and a hash of every stored file, for comparing two installations. */
export async function contentsOf(
  { url, ctx: { media } }: TestServer,
  credentials: { email: string; password: string },
) {
  const { accessToken, branches } = await connect(url).auth.login({
    body: { email: credentials.email, password: credentials.password },
  });
  const api = connect(url, accessToken);
  const { items } = await api.reports.list({ query: { limit: 1000 } });
  const { cursor, serverTime, ...master } = await api.sync.master({ query: { branchId: branches[0]!.id } });
  const files: Record<string, string> = {};
  for await (const path of media.list()) files[path] = sha256((await readMedia(media, path))!);
  return {
    master,
    files,
    reports: await Promise.all(items.map((params) => api.reports.get({ params }))),
    alerts: await api.alerts.list({}),
    actions: await api.actions.list({}),
    history: (await api.sync.history({})).items,
  };
}
