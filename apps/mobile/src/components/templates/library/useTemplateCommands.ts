import { readTemplateFile, type StarterTemplate, type TemplateSummary } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useReader } from '../../../hooks/useReader';
import { device, useApi, useUser } from '../../../stores';
import { unsentShelf } from '../../../stores/unsent-edits';
import { confirm, toast } from '../../common';
import { pickTable, tableErrorMessage } from '../../imports/pick-table';
import { TEMPLATES_KEY } from '../template-queries';
import { textOf } from '../transfer/json-file';
import { withOwnLinks } from '../transfer/own-links';

export type TemplateCommands = ReturnType<typeof useTemplateCommands>;

/** What the list does to whole templates. Whatever makes one ends in its editor. */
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
    mutationFn: (starter: StarterTemplate) => api.templateLibrary.installStarter({ params: { starter } }),
    onSuccess: open,
  });

  async function importFile() {
    const file = await pickTable();
    if (!file) return;
    const read = readTemplateFile(textOf(file.bytes), reader);
    if (read.errors) return tell(t('templates.import.refused'), read.errors.slice(0, 5).join('\n\n'));
    const { content, unlinked } = await withOwnLinks(read.content);
    open(await api.templates.create({ body: content }));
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
    await unsentShelf('template', user.id, id).clear();
  }

  return {
    open,
    create: (name: string) => api.templates.create({ body: { name } }).then(open),
    duplicate: (id: string, name: string) =>
      api.templateLibrary.duplicate({ params: { id }, body: { name } }).then(open),
    install: (starter: StarterTemplate) => installation.mutate(starter),
    installing: installation.isPending ? installation.variables : undefined,
    importFile: () => run(importFile),
    toggleRetired: (template: TemplateSummary) => run(() => toggleRetired(template)),
    remove: (template: TemplateSummary) => run(() => remove(template)),
  };
}
