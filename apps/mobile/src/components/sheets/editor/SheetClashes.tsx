import {
  type Clash,
  languageName,
  isPdfPath,
  type LocalizedText,
  type SheetContent,
  type SheetFile,
  type Side,
  withFileList,
} from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { ClashDialog, type ClashQuestion, type WordedClash } from '../../saving/ClashDialog';

const FIELD_NAMES = {
  title: 'sheets.parts.title',
  body: 'sheets.parts.body',
  refuseWhen: 'sheets.parts.refuseWhen',
  regulation: 'sheets.editor.regulation',
  tags: 'sheets.editor.tags',
  files: 'sheets.files.title',
} as const;

const everyLanguage = (text: LocalizedText) => Object.values(text).join(' / ');

export function SheetClashes({ question }: { question: ClashQuestion<SheetContent> }) {
  const { t } = useTranslation();

  const fileText = ({ path, caption, example }: SheetFile) =>
    [
      t(isPdfPath(path) ? 'saving.clash.document' : 'sheets.files.image'),
      example && t(`sheets.example.${example}`),
      everyLanguage(caption),
    ]
      .filter(Boolean)
      .join(' · ');

  function listText(content: SheetContent, field: string) {
    const { refuseWhen, tags, files } = withFileList(content);
    const lines =
      field === 'files' ? files.map(fileText) : field === 'tags' ? tags : refuseWhen.map(everyLanguage);
    return lines.map((line, index) => `${index + 1}. ${line}`).join('\n');
  }

  function describe({ path, ...values }: Clash, ways: Record<Side, SheetContent>): WordedClash {
    // A path of the sheet's rule starts with one of these fields.
    const field = path[0] as keyof typeof FIELD_NAMES;
    const name = t(FIELD_NAMES[field]);
    const languageAt = { title: 1, body: 1, refuseWhen: 2, files: 3, tags: undefined, regulation: undefined }[
      field
    ];
    const language = languageAt && path[languageAt];
    const word = (side: Side) =>
      language || field === 'regulation' ? String(values[side] ?? '') : listText(ways[side], field);
    return {
      label: language ? `${name} (${languageName(language)})` : name,
      mine: word('mine'),
      theirs: word('theirs'),
    };
  }

  return <ClashDialog question={question} describe={describe} />;
}
