import { ApiError, awaitedMedia, evaluateInspection, type Evaluation, type Report } from '@loadgate/shared';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { device, useApi, useLocalInspection } from '../../stores';
import type { ShownFiles } from '../inspection/inspection-media';
import type { MediaSource } from '../media/media-source';

export interface ShownReport extends Pick<Evaluation, 'groups' | 'checks'> {
  report: Report;
  /** Those that can be shown; the others have not arrived, or are lost. */
  files: ShownFiles;
  /** Of each photo that has arrived, with its drawings. */
  serverPaths: Readonly<Record<string, string | null>>;
  /** Whether the server has the record, and so has raised its alert. */
  received: boolean;
  /** Whether the server has every file, or has stopped waiting for them. */
  complete: boolean;
}

const WHILE_INCOMPLETE_MS = 5000;

export const reportKey = (id: string) => ['report', id];

const isComplete = (report: Report) => awaitedMedia(report).length === 0;

function filesOf(report: Report | null | undefined, sourceOf: (path: string) => MediaSource): ShownFiles {
  const listed = report ? [...report.photos, ...report.signatures] : [];
  return Object.fromEntries(
    listed.flatMap(({ id, originalPath, annotatedPath }) => {
      // Where the server has lost one of the two, the other is shown alone.
      const [original, annotated] = [originalPath, annotatedPath]
        .filter((path) => path !== null)
        .map(sourceOf);
      return original ? [[id, { original, annotated }]] : [];
    }),
  );
}

/** The server's report where it can be had, else this device's own. Files come from the device while it holds them. */
export function useReport(id: string) {
  const api = useApi();
  const local = useLocalInspection(id);
  const onServer = !local || local.received;

  const kept = useQuery({
    // A receipt can bring a worse result, and then its findings.
    queryKey: ['local-report', id, local?.result, local?.findings],
    placeholderData: (earlier) => (earlier?.id === id ? earlier : undefined),
    queryFn: () => device().outbox.report(id),
    enabled: !!local,
    gcTime: 0,
  });
  const served = useQuery({
    queryKey: reportKey(id),
    queryFn: ({ signal }) => api.reports.get({ params: { id }, signal }),
    enabled: onServer,
    refetchInterval: ({ state }) => !!state.data && !isComplete(state.data) && WHILE_INCOMPLETE_MS,
  });

  const { refetch: readAgain } = served;
  /** The server notices that a file is lost when it is asked for it. The report then says so. */
  const fromServer = useCallback(
    (path: string): MediaSource => ({
      key: path,
      load: () =>
        api.media.get({ params: { '*': path } }).catch((error: unknown) => {
          if (error instanceof ApiError && error.code === 'fileLost') void readAgain();
          throw error;
        }),
    }),
    [api, readAgain],
  );

  const synced = local?.state === 'synced';
  const data = useMemo((): ShownReport | undefined => {
    const report = served.data ?? kept.data;
    if (!report) return undefined;
    const { groups, checks } = evaluateInspection(report);
    const files = {
      ...filesOf(served.data, fromServer),
      ...filesOf(kept.data, (file) => ({ file })),
    };
    const serverPaths = Object.fromEntries(
      served.data?.photos.map((photo) => [photo.id, photo.annotatedPath ?? photo.originalPath]) ?? [],
    );
    return {
      report,
      groups,
      checks,
      files,
      serverPaths,
      received: onServer,
      complete: synced || (!!served.data && isComplete(served.data)),
    };
  }, [served.data, kept.data, onServer, synced, fromServer]);

  const source = onServer ? served : kept;
  return { data, error: kept.isLoading ? null : source.error, refetch: source.refetch };
}
