import { useTranslation } from 'react-i18next';
import { useApi } from '../../../stores';
import { useBreakpoint } from '../../../theme';
import { Button, confirm, errorMessage, Screen, toast } from '../../common';
import { useTemplateExports } from '../transfer/useTemplateExports';
import { useEditorSession, useEditorState, useSaverState } from './editor-context';
import { EditorDialogs } from './EditorDialogs';
import { EditorPanes } from './EditorPanes';
import { EditorToolbar, UndoButtons } from './EditorToolbar';
import { SaveNotice } from './SaveNotice';
import { useAutosave } from './useAutosave';
import { useBackToOutline } from './useBackToOutline';
import { useLiveSelection } from './useLiveSelection';
import { useUndoKeys } from './useUndoKeys';

const tabs = <EditorToolbar />;
const notice = <SaveNotice />;

export function TemplateEditor() {
  const { t } = useTranslation();
  const api = useApi();
  const session = useEditorSession();
  const { editor, saver } = session;
  useAutosave(session);
  useUndoKeys(editor);
  const phone = useBreakpoint() === 'phone';
  const name = useEditorState(({ settled }) => settled.name);
  const tab = useEditorState((state) => state.tab);
  const formCovers = useLiveSelection() !== null && tab === 'points' && phone;
  useBackToOutline(editor, formCovers);
  const status = useSaverState((state) => state.status);
  const { id, published, version } = useSaverState(({ base }) => base);
  const exportActions = useTemplateExports();

  const isDraft = !published || status !== 'saved';
  const draftVersion = published ? version + 1 : version;
  const publish = {
    label: t('templates.publish.action'),
    icon: 'publish',
    disabled: !isDraft,
    onPress: () => editor.open('publish'),
    testID: 'publish',
  } as const;

  async function discardDraft() {
    const question = {
      title: t('templates.discard.title'),
      message: t('templates.discard.message', { version: draftVersion - 1 }),
      confirmLabel: t('templates.discard.action'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await saver.save();
    const query = { revision: saver.store.getState().base.revision };
    await api.templateLibrary.discardDraft({ params: { id }, query }).then(saver.restartFrom, (error) => {
      toast(errorMessage(t, error));
      void saver.refresh();
    });
  }

  return (
    <Screen
      testID="template-editor"
      title={name}
      subtitle={
        isDraft
          ? `${t('templates.draftOf', { version: draftVersion })} · ${t(`templates.status.${status}`)}`
          : t('templates.publishedAs', { version })
      }
      onBack={formCovers ? () => editor.select(null) : undefined}
      actions={[!phone && publish]}
      menu={[
        {
          label: t('templates.paste.title'),
          icon: 'text-box-plus-outline',
          onPress: () => editor.open('paste'),
          testID: 'paste-lines',
        },
        {
          label: t('templates.import.title'),
          icon: 'tray-arrow-up',
          onPress: () => editor.open('import'),
          testID: 'import-template',
        },
        ...exportActions,
        {
          label: t('templates.versions.title'),
          icon: 'history',
          onPress: () => editor.open('versions'),
          testID: 'show-versions',
        },
        isDraft &&
          draftVersion > 1 && {
            label: t('templates.discard.action'),
            icon: 'backup-restore',
            destructive: true,
            onPress: () => void discardDraft(),
            testID: 'discard-draft',
          },
      ]}
      scroll={false}
      width="full"
      toolbar={!formCovers && tabs}
      footer={
        phone &&
        tab !== 'preview' && (
          <>
            <UndoButtons />
            {formCovers ? (
              <Button
                grow
                variant="tint"
                label={t('ui.done')}
                onPress={() => editor.select(null)}
                testID="close-form"
              />
            ) : (
              <Button grow {...publish} />
            )}
          </>
        )
      }
    >
      {notice}
      <EditorPanes />
      <EditorDialogs />
    </Screen>
  );
}
