import { ApiError, type ImportOptions, type ImportOutcome, type MasterKind } from '@loadgate/shared';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { NamedFile } from '../../device/file-content';
import { device } from '../../stores';
import { withUploadFile } from '../../device/upload-file';
import { TABLE_TIMEOUT_MS, useDownload } from './useDownload';

export type ImportChoices = Pick<ImportOptions, 'mapping' | 'defaults' | 'answers' | 'sheet' | 'headerRow'>;

/** A request on its way: how much of the file has gone, and the id under which the server reports the rest. */
export interface Transfer {
  progressId: string;
  sent: number;
}

/** One file's import: a preview that follows the user's choices, then the commit of exactly that preview. */
export function useImport(kind: MasterKind, file: NamedFile) {
  const queries = useQueryClient();
  const download = useDownload();
  const [attempt] = useState(randomUUID);
  const [choices, setChoices] = useState<ImportChoices>({});
  const [transfer, setTransfer] = useState<Transfer | null>(null);
  // Kept through a refused choice, so that the user can take it back.
  const [lastOutcome, setLastOutcome] = useState<ImportOutcome>();

  function send(options: Partial<ImportOptions>, signal?: AbortSignal) {
    const progressId = randomUUID();
    setTransfer({ progressId, sent: 0 });
    return withUploadFile(file, (upload) =>
      device()
        .api()
        .imports.run({
          params: { kind },
          fields: { options: JSON.stringify({ ...choices, ...options, progressId }) },
          files: { file: upload },
          timeoutMs: TABLE_TIMEOUT_MS,
          signal,
          onProgress: (sent) => setTransfer({ progressId, sent }),
        }),
    );
  }

  const preview = useQuery({
    queryKey: ['import-preview', attempt, choices],
    queryFn: ({ signal }) => send({}, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (preview.data && preview.data !== lastOutcome) setLastOutcome(preview.data);

  const commit = useMutation({
    mutationFn: () => send({ commit: true, previewId: preview.data?.previewId }),
    onError(error) {
      if (error instanceof ApiError && error.code === 'importOutdated') void preview.refetch();
    },
    // Also after a failure, which may only be a lost reply.
    onSettled() {
      void queries.invalidateQueries({
        predicate: ({ queryKey }) => !String(queryKey[0]).startsWith('import-'),
      });
      void device().master.refresh();
    },
  });

  return {
    choices,
    choose(change: ImportChoices) {
      commit.reset();
      setChoices({ ...choices, ...change });
    },
    outcome: preview.data ?? lastOutcome,
    preview,
    commit,
    transfer,
    isDownloading: download.isPending,
    downloadRejected: (name: string) =>
      download.mutate({
        name,
        load: (call) =>
          withUploadFile(file, (upload) =>
            device()
              .api()
              .imports.rejected({
                ...call,
                params: { kind },
                fields: { options: JSON.stringify(choices) },
                files: { file: upload },
              }),
          ),
      }),
  };
}
