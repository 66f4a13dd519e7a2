import { type GoneError, saveEdits, templateSaveTarget } from '@loadgate/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../stores';
import { confirmDiscard, errorMessage, toast, useUnsavedGuard } from '../../common';
import { GoneNotice } from '../../saving/GoneNotice';
import { useEditorSession } from './editor-context';

/** The ways on from a template that a colleague deleted, or whose draft they discarded. */
export function TemplateGone({ gone }: { gone: GoneError }) {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const { editor, saver } = useEditorSession();
  const [copy] = useState(() => ({ id: randomUUID(), state: {} }));
  const deleted = gone.reason === 'deleted';
  // Leaving is the way to drop the edits of a deleted template.
  const allowLeave = useUnsavedGuard(deleted, saver.forget);
  const { mutate: run, isPending } = useMutation({
    mutationFn: (command: () => Promise<unknown>) => command(),
    onError: (error) => toast(errorMessage(t, error)),
  });

  async function saveAsNew() {
    const outcome = await saveEdits(templateSaveTarget(api, copy.id), copy.state, {
      read: () => editor.store.getState().content,
      write: editor.restart,
      ask: () => Promise.resolve(undefined),
    });
    if (outcome.status !== 'saved') return;
    allowLeave();
    navigation.dispatch(StackActions.replace('TemplateEditor', { id: copy.id }));
  }

  async function dropEdits() {
    const params = { id: saver.store.getState().base.id };
    if (await confirmDiscard(t)) saver.restartFrom(await api.templates.get({ params }));
  }

  return (
    <GoneNotice
      gone={gone}
      keep={{
        label: t(deleted ? 'saving.gone.saveAsNew' : 'saving.gone.saveAsDraft'),
        onPress: () => !isPending && run(deleted ? saveAsNew : saver.restoreDraft),
      }}
      other={deleted ? undefined : { label: t('saving.gone.drop'), onPress: () => run(dropEdits) }}
    />
  );
}
