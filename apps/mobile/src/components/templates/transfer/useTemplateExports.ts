import { TABLE_FORMATS, writeTemplateFile } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { shareFile } from '../../../device/share-file';
import { useApi } from '../../../stores';
import { type MenuItem, toast } from '../../common';
import { useDownload } from '../../imports/useDownload';
import { useEditorSession } from '../editor/editor-context';

export function useTemplateExports(): MenuItem[] {
  const { t } = useTranslation();
  const api = useApi();
  const { editor, saver } = useEditorSession();
  const download = useDownload();
  const fileName = () =>
    editor.store
      .getState()
      .content.name.replace(/[\\/:*?"<>|]/g, ' ')
      .trim()
      .slice(0, 80);

  /** Made on the device, so that it also rescues edits which the server lacks. */
  function exportJson() {
    const bytes = new TextEncoder().encode(writeTemplateFile(editor.store.getState().content));
    shareFile({ bytes, mimeType: 'application/json', name: `${fileName()}.json` }).catch(() =>
      toast(t('ui.error.message')),
    );
  }

  async function exportTable(format: (typeof TABLE_FORMATS)[number]) {
    if (!(await saver.save())) return toast(t('templates.saveFirst'));
    const params = { id: saver.store.getState().base.id };
    download.mutate({
      name: fileName(),
      load: (call) => api.templateLibrary.exportTable({ ...call, params, query: { format } }),
    });
  }

  return ([...TABLE_FORMATS, 'json'] as const).map((format) => ({
    label: t(`templates.export.${format}`),
    icon: 'tray-arrow-down',
    onPress: () => (format === 'json' ? exportJson() : void exportTable(format)),
    testID: `export-${format}`,
  }));
}
