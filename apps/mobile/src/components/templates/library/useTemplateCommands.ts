import {
  ApiError,
  localize,
  readTemplateFile,
  type StarterTemplate,
  type TemplateSummary,
} from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useReader } from '../../../hooks/useReader';
import { device, useApi, useUser } from '../../../stores';
import { unsentEditsStore } from '../../../stores/unsent-edits';
import { confirm, toast } from '../../common';
import { pickTable, tableErrorMessage } from '../../imports/pick-table';
import { TEMPLATES_KEY } from '../template-queries';
import { textOf } from '../transfer/json-file';
import { withOwnLinks } from '../transfer/own-links';

export type TemplateCommands = ReturnType<typeof useTemplateCommands>;

/** The template list's commands. Those that create a template then open its editor. */
export function useTemplateCommands(beforeOpening: () => void) {
  const reader = useReader();
  const { t } = reader;
  const api = useApi();
  const user = useUser();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  function open({ id }: { id: string }) {
    beforeOpening();
    navigation.navigate('TemplateEditor', { id });
  }

  const pendingIds = useRef(new Map<string, string>());

  /** Every try at the same `purpose` sends the same id, so that a retry after a lost reply makes no second template. */
  async function createOnce(purpose: string, create: (id: string) => Promise<unknown>, name?: string) {
    const id = pendingIds.current.get(purpose) ?? randomUUID();
    pendingIds.current.set(purpose, id);
    try {
      await create(id);
    } catch (error) {
      if (!(error instanceof ApiError && error.is('alreadyExists'))) throw error;
      // The name may have been changed between the tries.
      if (name) await api.templates.update({ params: { id }, body: { name } });
    }
    pendingIds.current.delete(purpose);
    open({ id });
  }

  const tell = (title: string, message: string) =>
    confirm({ title, message, confirmLabel: t('ui.close'), cancelLabel: null });
  const shared = {
    onError: (error: unknown) => void tell(t('ui.error.title'), tableErrorMessage(t, error)),
    onSettled() {
      void device().master.refresh();
      void queryClient.invalidateQueries({ queryKey: TEMPLATES_KEY });
    },
  };
  const { mutate: run } = useMutation({
    ...shared,
    mutationFn: (command: () => Promise<unknown>) => command(),
  });
  const installation = useMutation({
    ...shared,
    mutationFn: (starter: StarterTemplate) =>
      createOnce(starter, (id) => api.templateLibrary.installStarter({ params: { starter }, query: { id } })),
  });

  const correction = useMutation({
    ...shared,
    async mutationFn({ id }: TemplateSummary) {
      const { keptEdits } = await api.templateLibrary.correctStarter({ params: { id } });
      const names = keptEdits.map((label) => localize(label, reader.languages)).join('\n');
      if (names)
        await tell(t('templates.corrections.keptTitle'), `${t('templates.corrections.kept')}\n\n${names}`);
      open({ id });
    },
  });

  async function importFile() {
    const file = await pickTable();
    if (!file) return;
    const read = readTemplateFile(textOf(file.bytes), reader);
    if (read.errors) return tell(t('templates.import.refused'), read.errors.slice(0, 5).join('\n\n'));
    const { content, unlinked } = await withOwnLinks(read.content);
    await createOnce(textOf(file.bytes), (id) => api.templates.create({ body: { ...content, id } }));
    if (unlinked) toast(t('templates.import.unlinked'));
  }

  async function toggleRetired({ id, name, archived }: TemplateSummary) {
    const question = {
      title: t('templates.retire.title', { name }),
      message: t('templates.retire.message'),
      confirmLabel: t('templates.retire.action'),
    };
    if (archived || (await confirm(question)))
      await api.templates.update({ params: { id }, body: { archived: !archived } });
  }

  async function remove({ id, name }: TemplateSummary) {
    const question = {
      title: t('templates.delete.title', { name }),
      message: t('templates.delete.message'),
      confirmLabel: t('ui.delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await api.templates.remove({ params: { id } });
    await unsentEditsStore('template', user.id, id).clear();
  }

  return {
    open,
    create: (name: string) => createOnce('blank', (id) => api.templates.create({ body: { id, name } }), name),
    duplicate: (original: string, name: string) =>
      createOnce(
        original,
        (id) => api.templateLibrary.duplicate({ params: { id: original }, body: { id, name } }),
        name,
      ),
    install: (starter: StarterTemplate) => installation.mutate(starter),
    installing: installation.isPending ? installation.variables : undefined,
    correct: (template: TemplateSummary) => correction.mutate(template),
    correcting: correction.isPending ? correction.variables.id : undefined,
    importFile: () => run(importFile),
    toggleRetired: (template: TemplateSummary) => run(() => toggleRetired(template)),
    remove: (template: TemplateSummary) => run(() => remove(template)),
  };
}
