import { ApiError, isPdfPath, SHEET_LIMITS, type Translate, type SheetFile } from '@loadgate/shared';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { NamedFile } from '../../../device/file-content';
import { device } from '../../../stores';
import { uploadErrorMessage, uploadToLibrary } from '../upload-to-library';
import type { SheetForm } from './sheet-form';

class RefusedFileError extends Error {}

interface Transfer {
  name?: string;
  progress: number;
}

interface Failure {
  name?: string;
  message: string;
  retry?: () => void;
}

const isWorthRetrying = (error: unknown) =>
  error instanceof ApiError ? error.status >= 500 : !(error instanceof RefusedFileError);

const describe = (t: Translate, error: unknown) =>
  error instanceof RefusedFileError ? error.message : uploadErrorMessage(t, error);

/** Adds files to the sheet being edited, one at a time. A failure leaves the rest of the edit as it was. */
export function useSheetUploads(
  control: Control<SheetForm, unknown, SheetForm>,
  currentFiles: () => SheetFile[],
) {
  const { t, i18n } = useTranslation();
  const { field } = useController({ control, name: 'files' });
  const [transfer, setTransfer] = useState<Transfer>();
  const [failure, setFailure] = useState<Failure>();

  /** A replacement keeps the place, caption and mark of the file that it replaces. */
  const place = (path: string, name: string | undefined, replaced: string | undefined) => {
    const files = currentFiles();
    if (path === replaced) return;
    if (files.some((file) => file.path === path)) throw new RefusedFileError(t('sheets.files.duplicate'));
    if (files.some((file) => file.path === replaced)) {
      return field.onChange(files.map((file) => (file.path === replaced ? { ...file, path } : file)));
    }
    const caption = name && isPdfPath(path) ? { [i18n.language]: name.replace(/\.pdf$/i, '') } : {};
    field.onChange([...files, { path, caption, example: null }]);
  };

  const receive = async (
    name: string | undefined,
    send: () => Promise<{ path: string }>,
    replaced?: string,
  ) => {
    setFailure(undefined);
    setTransfer({ name, progress: 0 });
    try {
      place((await send()).path, name, replaced);
    } catch (error) {
      // A photo just taken or marked up exists nowhere else, so the failure keeps it for another try.
      const retry = isWorthRetrying(error) ? () => void receive(name, send, replaced) : undefined;
      setFailure({ name, message: describe(t, error), retry });
    } finally {
      setTransfer(undefined);
    }
  };

  const upload = (file: NamedFile, replaced?: string) => {
    const onProgress = (progress: number) => setTransfer({ name: file.name, progress });
    return receive(file.name, () => uploadToLibrary(file, onProgress), replaced);
  };

  return {
    files: field.value,
    setFiles: (files: SheetFile[]) => field.onChange(files),
    remove: (path: string) => field.onChange(currentFiles().filter((file) => file.path !== path)),
    full: field.value.length >= SHEET_LIMITS.files,
    busy: transfer !== undefined,
    transfer,
    failure,
    upload,
    /** Adds a file that is already in the library. */
    adopt: (path: string) => receive(undefined, async () => ({ path })),
    copyPhoto: (path: string) =>
      receive(undefined, () => device().api().library.copyPhoto({ body: { path } })),
    pickAndUpload: (pick: () => Promise<NamedFile | null>, replaced?: string) =>
      pick().then(
        (file) => file && upload(file, replaced),
        (error: unknown) => setFailure({ message: describe(t, error) }),
      ),
  };
}

export type SheetUploads = ReturnType<typeof useSheetUploads>;
