import { useTranslation } from 'react-i18next';
import { Callout } from '../common';

/** The way back to unsent edits of a template or sheet that a colleague has deleted, which no row of its list links to. */
export function UnlistedEdits({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation();
  return (
    <Callout
      tone="warning"
      icon="content-save-edit-outline"
      title={t('saving.unlisted.title')}
      message={t('saving.unlisted.message')}
      action={{ label: t('saving.unlisted.open'), onPress: onOpen, testID: 'open-unlisted-edits' }}
    />
  );
}
