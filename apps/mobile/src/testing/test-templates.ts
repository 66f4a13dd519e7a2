import { refusal } from '@loadgate/shared/testing';

/** Adds what the editor needs and the in-memory API leaves out: reading a template, and refusing a stale save. */
export function serveTemplate({ templates }, template) {
  const { update } = templates;
  let latest = template;
  templates.get = async () => latest;
  templates.update = async (request) => {
    if (request.body.revision !== latest.revision) throw refusal(409, 'staleRevision');
    return (latest = await update(request));
  };
}
