import { type MasterKind, TABLE_FORMATS } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { device } from '../../stores';
import { type Action, type IconName, toast } from '../common';
import { useDownload } from './useDownload';

type IconAction = Action & { icon: IconName };

/** For a list's header: a button to import, and menu items to export. */
export function useTransferActions(kind: MasterKind): {
  importAction: IconAction;
  exportActions: IconAction[];
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const download = useDownload();
  return {
    importAction: {
      label: t('imports.import'),
      icon: 'tray-arrow-up',
      testID: 'import',
      onPress: () => navigation.navigate('Import', { kind }),
    },
    exportActions: TABLE_FORMATS.map((format) => ({
      label: t(`imports.export.${format}`),
      icon: format === 'csv' ? 'file-delimited-outline' : 'file-table-outline',
      testID: `export-${format}`,
      disabled: download.isPending,
      onPress() {
        toast(t('imports.export.preparing'));
        download.mutate({
          name: `${t(`records.kind.${kind}.title`)} ${device().today()}`,
          load: (call) =>
            device()
              .api()
              .imports.export({ ...call, params: { kind }, query: { format } }),
        });
      },
    })),
  };
}
