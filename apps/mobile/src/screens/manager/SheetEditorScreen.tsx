import type { Sheet } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  confirm,
  errorMessage,
  QueryState,
  Screen,
  Section,
  toast,
  useUnsavedGuard,
} from '../../components/common';
import { SheetEditorBody } from '../../components/sheets/editor/SheetEditorBody';
import { useSheetForm } from '../../components/sheets/editor/useSheetForm';
import { useSheetStart, type SheetStart } from '../../components/sheets/editor/useSheetStart';
import { PointLinks } from '../../components/sheets/PointLinks';
import { SheetHistory } from '../../components/sheets/SheetHistory';
import { useSheetUsage } from '../../components/sheets/useSheetUsage';
import type { ScreenProps } from '../../navigation/types';
import { device } from '../../stores';
import { useBreakpoint } from '../../theme';

export function SheetEditorScreen({ route }: ScreenProps<'SheetEditor'>) {
  const { id, addFile } = route.params ?? {};
  const { t } = useTranslation();
  const query = useSheetStart(id);
  if (query.data) return <SheetEditor key={query.data.id} start={query.data} addFile={addFile} />;
  return (
    <Screen title={t(id ? 'sheets.editor.title' : 'sheets.create')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function SheetEditor({ start, addFile }: { start: SheetStart; addFile?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'SheetEditor'>['navigation']>();
  const phone = useBreakpoint() === 'phone';
  const [viewingHistory, setViewingHistory] = useState(false);
  const leave = () => {
    allowLeave();
    // After a reload, only Home lies beneath.
    if (navigation.getState().index > 1) navigation.goBack();
    else navigation.replace('SheetLibrary');
  };
  const editing = useSheetForm({ start, onSaved: leave });
  const allowLeave = useUnsavedGuard(editing.dirty, editing.forget);
  const { sheet } = editing;
  // Taken out of the address, or a reload would add it again.
  const adopt = useEffectEvent((path: string) => {
    navigation.setParams({ addFile: undefined });
    return editing.uploads.adopt(path);
  });
  useEffect(() => {
    if (addFile) void adopt(addFile);
  }, [addFile]);
  const usage = useSheetUsage(sheet !== undefined).data;
  const usedBy = sheet && usage?.pointsBySheet[sheet.id];

  const archive = useMutation({
    mutationFn: ({ id, archived }: Sheet) =>
      device()
        .api()
        .sheets.update({ params: { id }, body: { archived: !archived } }),
    onSuccess: ({ archived }) => {
      editing.setArchived(archived);
      void device().master.refresh();
    },
    onError: (error) => toast(errorMessage(t, error)),
  });
  const remove = useMutation({
    mutationFn: ({ id }: Sheet) => device().api().sheets.remove({ params: { id } }),
    async onSuccess() {
      await editing.forget();
      toast(t('sheets.editor.deleted'));
      leave();
    },
    onError: (error) => toast(errorMessage(t, error)),
  });
  const askToRemove = async (stored: Sheet) => {
    const question = {
      title: t('sheets.editor.deleteTitle'),
      message: t('sheets.editor.deleteMessage'),
      confirmLabel: t('ui.delete'),
    };
    if (await confirm({ ...question, destructive: true })) remove.mutate(stored);
  };

  return (
    <Screen
      scroll={false}
      width="full"
      title={t(sheet ? 'sheets.editor.title' : 'sheets.create')}
      subtitle={sheet && t('sheets.history.revision', { number: sheet.revision })}
      actions={[
        sheet && {
          icon: 'history',
          label: t('sheets.history.title'),
          onPress: () => setViewingHistory(true),
          testID: 'sheet-history',
        },
      ]}
      menu={
        sheet && [
          {
            icon: 'archive-outline',
            label: t(sheet.archived ? 'sheets.editor.unarchive' : 'sheets.editor.archive'),
            onPress: () => archive.mutate(sheet),
            testID: 'sheet-archive',
          },
          !usedBy && {
            icon: 'trash-can-outline',
            label: t('ui.delete'),
            destructive: true,
            onPress: () => void askToRemove(sheet),
            testID: 'sheet-delete',
          },
        ]
      }
      footer={
        <Button
          grow={phone}
          icon="check"
          label={t('sheets.editor.save')}
          loading={editing.saving}
          disabled={editing.uploads.busy}
          onPress={editing.save}
          testID="sheet-save"
        />
      }
    >
      <SheetEditorBody editing={editing}>
        {usedBy && (
          <Section title={t('sheets.usedBy')}>
            <PointLinks points={usedBy} />
          </Section>
        )}
      </SheetEditorBody>
      {sheet && viewingHistory && (
        <SheetHistory
          sheet={sheet}
          dirty={editing.dirty}
          onClose={() => setViewingHistory(false)}
          onRestored={(restored) => {
            void editing.startFrom(restored);
            setViewingHistory(false);
            toast(t('sheets.history.restored'));
            void device().master.refresh();
          }}
        />
      )}
    </Screen>
  );
}
