import {
  ApiError,
  checkTemplate,
  diffTemplates,
  lacksTranslation,
  languageName,
  LANGUAGES,
  languagesUsed,
  placePath,
  type TemplateContent,
  type TemplateProblem,
  takesAnswer,
  templatePoints,
  templateTexts,
} from '@loadgate/shared';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../../hooks/useReader';
import { device, useApi, useMasterData } from '../../../stores';
import {
  Button,
  Callout,
  errorMessage,
  ListRow,
  PageSheet,
  QueryState,
  Section,
  Text,
  toast,
} from '../../common';
import { useEditor, useEditorSession, useEditorState, useSaverState } from '../editor/editor-context';
import { usePublishedVersion } from '../template-queries';
import { ChangeList } from './ChangeList';
import { CheckQuestions } from './CheckQuestions';
import { useCheckLinks } from './useCheckLinks';
import { LongList } from '../../common/LongList';

function Problems({ problems, title }: { problems: TemplateProblem[]; title: string }) {
  const reader = useReader();
  const editor = useEditor();
  if (problems.length === 0) return null;
  const render = ({ kind, blocking, section, point }: TemplateProblem) => (
    <ListRow
      icon={blocking ? 'alert-circle-outline' : 'alert-outline'}
      tone={blocking ? 'nok' : 'warning'}
      title={reader.t(`templates.problem.${kind}`)}
      subtitle={section && placePath({ section, point }, reader)}
      onPress={
        section && (() => editor.select({ kind: point ? 'point' : 'section', id: (point ?? section).id }))
      }
      testID={blocking ? 'publish-fault' : 'publish-warning'}
    />
  );
  return (
    <Section title={title}>
      <LongList items={problems} render={render} />
    </Section>
  );
}

function TranslationGaps({ content }: { content: TemplateContent }) {
  const { t } = useTranslation();
  const texts = templateTexts(content.sections);
  const used = languagesUsed(texts);
  const gaps = LANGUAGES.flatMap((language) => {
    const count = texts.filter(({ text }) => lacksTranslation(text, language)).length;
    return used.includes(language) && count > 0
      ? t('templates.translations.gaps', { name: languageName(language), count })
      : [];
  });
  if (gaps.length === 0) return null;
  return (
    <Callout
      tone="neutral"
      icon="translate"
      message={t('templates.publish.gaps', { gaps: gaps.join(t('answer.separator')) })}
    />
  );
}

export function PublishSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const { saver } = useEditorSession();
  const content = useEditorState((state) => state.content);
  const base = useSaverState((state) => state.base);
  const status = useSaverState((state) => state.status);
  const version = base.published ? base.version + 1 : base.version;
  const previous = usePublishedVersion(base.id, version - 1);
  const links = useCheckLinks({ followSaves: true });
  useEffect(() => void saver.refresh(), [saver]);

  const { ready, ownFields } = useMasterData();
  const problems = useMemo(
    () => checkTemplate(content.sections, ready ? ownFields.all : undefined),
    [content, ready, ownFields],
  );
  const faults = problems.filter(({ blocking }) => blocking);
  const changes = useMemo(
    () => previous.data && diffTemplates(previous.data, content),
    [previous.data, content],
  );
  const points = templatePoints(content.sections);
  const asked = points.filter(takesAnswer);

  const publishing = useMutation({
    mutationFn: () => api.templates.publish({ params: { id: base.id }, query: { revision: base.revision } }),
    onSuccess(template) {
      // What the manager said about checks is now part of the version, and leaves the points.
      if (points.some(({ sameAs }) => sameAs)) saver.restartFrom(template);
      else saver.notePublished(template);
      void device().master.refresh();
      onClose();
      toast(t('templates.publish.done', { version: template.version }));
    },
    // Shows what a colleague changed meanwhile, or that a publishing whose reply was lost did happen.
    onError: () => void saver.refresh(),
  });
  const { error } = publishing;
  const apiError = error instanceof ApiError ? error : undefined;
  const failure = apiError?.is('staleRevision')
    ? t('templates.publish.changedMeanwhile')
    : error && [errorMessage(t, error), ...Object.values(apiError?.fields ?? {}).slice(0, 5)].join('\n');

  return (
    <PageSheet
      visible
      title={t('templates.publish.title', { version })}
      onClose={onClose}
      testID="publish-sheet"
      notice={failure ? <Callout tone="nok" message={failure} /> : undefined}
      footer={
        <Button
          grow
          icon="publish"
          label={t('templates.publish.title', { version })}
          loading={publishing.isPending || status === 'saving' || links.isFetching}
          disabled={
            faults.length > 0 || !links.data || changes?.length === 0 || !['saved', 'saving'].includes(status)
          }
          onPress={() => publishing.mutate()}
          testID="confirm-publish"
        />
      }
    >
      {['offline', 'refused', 'clashing'].includes(status) && (
        <Callout tone="warning" message={t('templates.publish.unsaved')} />
      )}
      <Problems title={t('templates.publish.faults')} problems={faults} />
      {faults.length === 0 && changes?.length !== 0 && (
        <Callout
          tone="ok"
          title={t('templates.publish.ready')}
          message={t(base.archived ? 'templates.retiredNotice' : 'templates.publish.effect')}
        />
      )}
      <Problems
        title={t('templates.publish.warnings')}
        problems={problems.filter(({ blocking }) => !blocking)}
      />
      <QueryState query={links}>{({ items }) => <CheckQuestions links={items} />}</QueryState>
      <TranslationGaps content={content} />
      {version === 1 ? (
        <Text color="muted">
          {`${t('templates.pointCount', { count: asked.length })} · ${t('templates.criticalCount', { count: asked.filter(({ critical }) => critical).length })}. ${t('templates.adviserNotice')}`}
        </Text>
      ) : (
        <Section title={t('templates.change.since', { version: version - 1 })}>
          <QueryState query={previous}>
            {(before) => before && <ChangeList changes={changes ?? []} before={before} after={content} />}
          </QueryState>
        </Section>
      )}
    </PageSheet>
  );
}
