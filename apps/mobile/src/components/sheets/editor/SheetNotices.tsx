import { useTranslation } from 'react-i18next';
import { Callout, confirmDiscard } from '../../common';
import type { SheetEditing } from './useSheetForm';

export function SheetNotices({ editing: { sheet, restored, unkept, startFrom } }: { editing: SheetEditing }) {
  const { t } = useTranslation();
  const discard = async () => {
    if (await confirmDiscard(t)) await startFrom(sheet);
  };
  return (
    <>
      {unkept && <Callout tone="nok" message={t('sheets.unsaved.notKept')} />}
      {restored && (
        <Callout
          icon="content-save-edit-outline"
          title={t('sheets.unsaved.badge')}
          message={t('sheets.unsaved.restored')}
          action={{ label: t('ui.discard.confirm'), onPress: () => void discard(), testID: 'sheet-discard' }}
          testID="sheet-restored"
        />
      )}
      {sheet?.archived && (
        <Callout tone="neutral" icon="archive-outline" message={t('sheets.editor.archivedNotice')} />
      )}
    </>
  );
}
