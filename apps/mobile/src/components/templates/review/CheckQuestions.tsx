import { changePoint, type CheckLink, type LocalizedText, localize, pointsById } from '@loadgate/shared';
import { useReader } from '../../../hooks/useReader';
import { ChipGroup, Field, Section, Text } from '../../common';
import { LongList } from '../../common/LongList';
import { useEditor, useEditorState } from '../editor/editor-context';

/** Asks of each reworded point whether it is still the same check, with the server's guess chosen. */
export function CheckQuestions({ links }: { links: CheckLink[] }) {
  const { t, languages } = useReader();
  const editor = useEditor();
  const points = pointsById(useEditorState((state) => state.content.sections));
  const questions = links.filter(({ doubtful, pointId }) => doubtful && points.has(pointId));
  if (questions.length === 0) return null;

  /** In the first language that they differ in, which may be only a translation. */
  function wordings(label: LocalizedText, known: LocalizedText) {
    const differs = (language: string) =>
      label[language] && known[language] && label[language] !== known[language];
    const order = [...[...languages, ...Object.keys(label)].filter(differs), ...languages];
    return { label: localize(label, order), known: localize(known, order) };
  }

  function render({ pointId, checkId, label, same }: CheckLink) {
    const point = points.get(pointId);
    const question = t('templates.checks.question', wordings(point?.label ?? {}, label));
    const isSame = point?.sameAs ? point.sameAs.checkId === checkId : same;
    return (
      <Field label={question}>
        <ChipGroup
          label={question}
          options={(['same', 'other'] as const).map((value) => ({
            value,
            label: t(`templates.checks.${value}`),
          }))}
          value={isSame ? 'same' : 'other'}
          onChange={(answer) => {
            const sameAs = answer === 'same' ? { checkId, label } : { checkId: null };
            editor.editSections((sections) => changePoint(sections, pointId, { sameAs }));
          }}
          testID={`check-question-${pointId}`}
        />
      </Field>
    );
  }
  return (
    <Section title={t('templates.checks.questions')}>
      <Text color="muted">{t('templates.checks.why')}</Text>
      <LongList items={questions} render={render} />
    </Section>
  );
}
