import { localize, type LocalizedText, type Sheet } from '@loadgate/shared';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReader } from '../../hooks/useReader';
import { device, useSheet } from '../../stores';
import { Button, ErrorState, IconButton, PageSheet, Row, SelectField, Stack } from '../common';
import { SheetEditorBody } from './editor/SheetEditorBody';
import { useSheetForm } from './editor/useSheetForm';
import { useSheetStart, type SheetStart } from './editor/useSheetStart';
import { SheetPanel } from './SheetPanel';
import { useSheetOptions } from './useSheetsByTitle';

interface SheetPickerProps {
  value: string | null | undefined;
  onChange: (sheetId: string | null) => void;
  /** The title of a new sheet, unless one was typed in the search. */
  suggestTitle: () => LocalizedText;
}

/** Chooses a point's sheet, or writes a new one without leaving the template editor. */
export function SheetPicker({ value, onChange, suggestTitle }: SheetPickerProps) {
  const { t, language, languages } = useReader();
  const search = useSheetOptions();
  const chosen = useSheet(value);
  const [newTitle, setNewTitle] = useState<LocalizedText>();
  const [previewing, setPreviewing] = useState(false);
  const awaited = !!value && !chosen;

  // A starter template brings sheets that this device has not synced yet.
  useEffect(() => {
    if (awaited) void device().master.refresh();
  }, [awaited]);

  return (
    <Row align="flex-end">
      <Stack grow>
        <SelectField
          optional
          label={t('sheets.one')}
          placeholder={t('sheets.picker.none')}
          value={value}
          valueLabel={awaited ? t('media.notDownloaded.title') : chosen && localize(chosen.title, languages)}
          search={search}
          create={{
            label: t('sheets.create'),
            onPress: (typed) => setNewTitle(typed ? { [language]: typed } : suggestTitle()),
          }}
          onChange={(id) => onChange(id)}
          onClear={() => onChange(null)}
          testID="field-sheet"
        />
      </Stack>
      {chosen && (
        <IconButton
          icon="eye-outline"
          size="control"
          color="primary"
          label={t('sheets.open')}
          onPress={() => setPreviewing(true)}
        />
      )}
      <SheetPanel sheetId={previewing ? (value ?? null) : null} onClose={() => setPreviewing(false)} />
      {newTitle !== undefined && (
        <NewSheet
          title={newTitle}
          onClose={() => setNewTitle(undefined)}
          onSaved={({ id }) => {
            setNewTitle(undefined);
            onChange(id);
          }}
        />
      )}
    </Row>
  );
}

interface NewSheetProps {
  title: LocalizedText;
  onSaved: (sheet: Sheet) => void;
  onClose: () => void;
}

function NewSheet(props: NewSheetProps) {
  const { t } = useTranslation();
  const { data: start, error, refetch } = useSheetStart(undefined);
  if (start) return <NewSheetEditor {...props} start={start} />;
  return (
    <PageSheet visible={!!error} title={t('sheets.create')} onClose={props.onClose}>
      <ErrorState error={error} onRetry={refetch} />
    </PageSheet>
  );
}

function NewSheetEditor({ start, title, onSaved, onClose }: NewSheetProps & { start: SheetStart }) {
  const { t } = useTranslation();
  const editing = useSheetForm({ start, newTitle: title, onSaved });
  return (
    <PageSheet
      visible
      wide
      tall
      scroll={false}
      title={t('sheets.create')}
      dirty={editing.dirty}
      onClose={() => void editing.forget().then(onClose)}
      footer={
        <Button
          grow
          icon="check"
          label={t('sheets.editor.save')}
          loading={editing.saving}
          disabled={editing.uploads.busy}
          onPress={editing.save}
          testID="sheet-save"
        />
      }
    >
      <SheetEditorBody editing={editing} />
    </PageSheet>
  );
}
