import type { FileReply } from '@loadgate/shared';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { shareFile } from '../../device/share-file';
import { errorMessage, toast } from '../common';

/** The server may work on a full-sized table for a while before its first byte. */
export const TABLE_TIMEOUT_MS = 300_000;

interface Download {
  /** Without the extension, which follows from what the server sends. */
  name: string;
  load: (call: { timeoutMs: number }) => Promise<FileReply>;
}

/** Fetches a spreadsheet, then shares it or, in a browser, saves it. */
export function useDownload() {
  const { t } = useTranslation();
  return useMutation({
    async mutationFn({ name, load }: Download) {
      const file = await load({ timeoutMs: TABLE_TIMEOUT_MS });
      await shareFile({ ...file, name: `${name}.${file.mimeType === 'text/csv' ? 'csv' : 'xlsx'}` });
    },
    onError: (error) => toast(errorMessage(t, error)),
  });
}
