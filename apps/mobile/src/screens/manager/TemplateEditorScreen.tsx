import { useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, LoadingState, Screen } from '../../components/common';
import { EditorContext } from '../../components/templates/editor/editor-context';
import { openEditor } from '../../components/templates/editor/open-editor';
import { TemplateEditor } from '../../components/templates/editor/TemplateEditor';
import { useReader } from '../../hooks/useReader';
import type { ScreenProps } from '../../navigation/types';
import { useApi, useSession, useUser } from '../../stores';
import { unsentEditsStore } from '../../stores/unsent-edits';
import { knownOwnFields } from '../../components/own-fields/useOwnFields';

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>) {
  const { id, pointId } = route.params;
  const { t } = useTranslation();
  const api = useApi();
  const user = useUser();
  const { language } = useReader();
  const defaultLanguage = useSession(({ organisation }) => organisation?.defaultLanguage) ?? language;
  const visit = useId();
  // Fetched once a visit, since a refetch would replace the edits. The saver keeps it up to date.
  const {
    data: session,
    error,
    refetch,
  } = useQuery({
    queryKey: ['template-editor', id, visit],
    queryFn: () =>
      openEditor(
        api,
        unsentEditsStore('template', user.id, id),
        id,
        { language, defaultLanguage },
        knownOwnFields,
      ),
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });

  useEffect(() => {
    if (pointId) session?.editor.select({ kind: 'point', id: pointId });
  }, [session, pointId]);

  if (!session) {
    return (
      <Screen title={t('templates.title')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  return (
    <EditorContext key={id} value={session}>
      <TemplateEditor />
    </EditorContext>
  );
}
