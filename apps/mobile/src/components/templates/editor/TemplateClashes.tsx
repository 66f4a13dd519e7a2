import {
  type Clash,
  languageName,
  type FieldHolder,
  fieldsJoinedWith,
  findPoint,
  LANGUAGES,
  localize,
  placePath,
  type Section,
  sectionOfPoint,
  type Side,
  type TemplateContent,
  type TemplateField,
} from '@loadgate/shared';
import { useReader } from '../../../hooks/useReader';
import { ClashDialog, type ClashQuestion, type WordedClash } from '../../saving/ClashDialog';
import { useFieldText } from '../review/useFieldText';

/** The section or point that a clash's path names. */
function placeIn({ sections }: TemplateContent, [list, id = '']: string[]) {
  const section = list === 'points' ? sectionOfPoint(sections, id) : sections.find((item) => item.id === id);
  return section && { section, point: list === 'points' ? findPoint(sections, id) : undefined };
}

export function TemplateClashes({ question }: { question: ClashQuestion<TemplateContent> }) {
  const reader = useReader();
  const { t, languages } = reader;
  const { textOf } = useFieldText(question.ways.mine.sections, question.ways.theirs.sections);
  const titleOf = (section?: Section) => localize(section?.title, languages);

  function describe(clash: Clash, ways: Record<Side, TemplateContent>): WordedClash {
    const { path } = clash;
    const place = placeIn(ways.mine, path);
    const [field, ...inside] = path.slice(place ? 2 : 0);
    const worded = (name: string, word: (content: TemplateContent, side: Side) => string) => ({
      label: place ? `${placePath(place, reader)} · ${name}` : name,
      mine: word(ways.mine, 'mine'),
      theirs: word(ways.theirs, 'theirs'),
    });

    if (field === 'sections')
      return worded(t('saving.clash.order'), ({ sections }) => sections.map(titleOf).join('\n'));
    if (field === 'points') {
      const labels = (content: TemplateContent) =>
        placeIn(content, path)?.section.points.map(({ label }) => localize(label, languages)) ?? [];
      return worded(t('saving.clash.order'), (content) => labels(content).join('\n'));
    }
    if (field === 'sectionId')
      return worded(t('saving.clash.section'), (content) => titleOf(placeIn(content, path)?.section));

    // Every other path of `templateRule` names a field.
    const known = field as TemplateField;
    const name = t(`templates.field.${known}`);
    const language = known === 'repeat' ? inside[1] : inside.at(-1);
    if (language && [clash.mine, clash.theirs].some((value) => typeof value === 'string'))
      return worded(`${name} (${languageName(language)})`, (_, side) => String(clash[side] ?? ''));
    return worded(name, (content) => {
      const at = placeIn(content, path);
      const holder: FieldHolder = at?.point ?? at?.section ?? content;
      const texts = fieldsJoinedWith(known).flatMap((each) => [
        textOf(holder, each),
        ...LANGUAGES.map((tag) => textOf(holder, each, [tag, ...languages])),
      ]);
      return [...new Set(texts)].filter(Boolean).join('\n');
    });
  }

  return <ClashDialog question={question} describe={describe} />;
}
