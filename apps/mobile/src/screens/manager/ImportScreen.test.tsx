import { NetworkError } from '@loadgate/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickDocument } from '../../device/pick-file';
import { createTemporaryFile } from '../../device/temporary-file';
import { device } from '../../stores';
import { renderScreens } from '../../testing/render-screen';
import { startTestDevice } from '../../testing/test-device';
import { ImportScreen } from './ImportScreen';

jest.mock('../../device/pick-file');
jest.mock('../../device/temporary-file');

const outcome = {
  columns: ['Plate'],
  samples: [['A-1']],
  mapping: { plate: 'Plate' },
  fields: [{ id: 'plate', label: 'Plate', required: true }],
  counts: { created: 1, updated: 0, unchanged: 0, rejected: 2 },
  problems: [3, 4].map((row) => ({ row, field: 'plate', message: 'Required' })),
  changes: [{ row: 2, name: 'A-1', outcome: 'created', values: [] }],
  newCarriers: { count: 0, names: [] },
  warnings: [],
  questions: [],
  sheets: [],
  sheet: null,
  headerRow: 1,
  previewId: 'as-previewed',
};

it('sends the file from disk, and keeps the preview when the reply to a commit is lost', async () => {
  await startTestDevice({ role: 'manager' });
  const discard = jest.fn();
  createTemporaryFile.mockReturnValue({ uri: 'file:///cache/table', discard });
  pickDocument.mockResolvedValue({ name: 'fleet.csv', mimeType: 'text/csv', bytes: new Uint8Array([65]) });
  const run = jest.spyOn(device().api().imports, 'run').mockResolvedValue(outcome);
  renderScreens({ Import: ImportScreen }, { kind: 'vehicles' });

  fireEvent.press(screen.getByTestId('import-choose-file'));
  fireEvent.press(await screen.findByTestId('import-preview'));
  expect(await screen.findByText('Rows 3, 4')).toBeTruthy();

  run.mockRejectedValueOnce(new NetworkError('No reply'));
  fireEvent.press(screen.getByTestId('import-confirm'));
  expect(await screen.findByText(/safe to try again/)).toBeTruthy();
  fireEvent.press(screen.getByTestId('import-confirm'));
  expect(await screen.findByText('Import complete')).toBeTruthy();

  const { files, fields } = run.mock.lastCall[0];
  expect(files.file.uri).toBe('file:///cache/table');
  expect(JSON.parse(fields.options)).toMatchObject({ commit: true, previewId: 'as-previewed' });
  await waitFor(() => expect(discard).toHaveBeenCalledTimes(3));
});
