import type { Sheet } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Callout,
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
import { PointLinks } from '../../components/sheets/PointLinks';
import { SheetHistory } from '../../components/sheets/SheetHistory';
import { useSheetUsage } from '../../components/sheets/useSheetUsage';
import type { ScreenProps } from '../../navigation/types';
import { device } from '../../stores';

export function SheetEditorScreen({ route }: ScreenProps<'SheetEditor'>) {
  const { id, addFile } = route.params ?? {};
  return id ? <StoredSheetEditor key={id} id={id} addFile={addFile} /> : <SheetEditor addFile={addFile} />;
}

function StoredSheetEditor({ id, addFile }: { id: string; addFile?: string }) {
  const { t } = useTranslation();
  // Never from a cache: the edit must start from the newest revision.
  const query = useQuery({
    queryKey: ['sheets', id],
    queryFn: () => device().api().sheets.get({ params: { id } }),
    gcTime: 0,
  });
  if (query.data) return <SheetEditor opened={query.data} addFile={addFile} />;
  return (
    <Screen title={t('sheets.editor.title')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function SheetEditor({ opened, addFile }: { opened?: Sheet; addFile?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [viewingHistory, setViewingHistory] = useState(false);
  const leave = (message: string) => {
    allowLeave();
    toast(message);
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.navigate('SheetLibrary');
  };
  const editing = useSheetForm({ opened, onSaved: () => leave(t('sheets.editor.saved')) });
  const allowLeave = useUnsavedGuard(editing.dirty);
  const { sheet } = editing;
  const adopt = useEffectEvent(editing.uploads.adopt);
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
    onSuccess: () => leave(t('sheets.editor.deleted')),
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
          icon="check"
          label={t('sheets.editor.save')}
          loading={editing.saving}
          disabled={editing.uploads.busy}
          onPress={editing.save}
          testID="sheet-save"
        />
      }
    >
      <SheetEditorBody
        editing={editing}
        notice={
          sheet?.archived && (
            <Callout tone="neutral" icon="archive-outline" message={t('sheets.editor.archivedNotice')} />
          )
        }
      >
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
            editing.startFrom(restored);
            setViewingHistory(false);
            toast(t('sheets.history.restored'));
            void device().master.refresh();
          }}
        />
      )}
    </Screen>
  );
}
