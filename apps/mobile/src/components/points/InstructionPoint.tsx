import { arrangeSheetFiles, localize } from '@loadgate/shared';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../stores';
import { Row, Text } from '../common';
import { DraftSheetsContext, useChecklistTools } from '../inspection/checklist/checklist-context';
import { SheetFigure } from '../sheets/SheetFigure';
import type { AnswerInputProps, PointView } from './point-view';

/** Small enough to leave the next point in view. */
const PICTURE_WIDTH = 240;

/** The first picture of the point's sheet, or its first pair of examples. A tap opens the whole sheet. */
function InstructionPicture({ check, title }: AnswerInputProps<'instruction'>) {
  const { reader, begin } = useChecklistTools();
  const { sheetId } = check.point;
  const newest = useSheet(sheetId ?? '');
  const sheet = use(DraftSheetsContext).find(({ id }) => id === sheetId) ?? newest;
  if (!sheet) return null;
  const { comparisons, images } = arrangeSheetFiles(sheet);
  const paths = comparisons[0] ?? images.slice(0, 1);
  return (
    <Row align="stretch" style={{ maxWidth: paths.length * PICTURE_WIDTH }}>
      {paths.map((path) => {
        const { example = null, caption } = sheet.mediaNotes[path] ?? {};
        const label = example ? reader.t(`sheets.example.${example}`) : title;
        return (
          <SheetFigure
            key={path}
            item={{ id: path, source: { media: path }, label, caption: localize(caption, reader.languages) }}
            example={example}
            onPress={() => begin({ kind: 'sheet', check })}
          />
        );
      })}
    </Row>
  );
}

function InstructionSettings() {
  const { t } = useTranslation();
  return <Text color="muted">{t('templates.hint.instruction')}</Text>;
}

export const instructionView: PointView<'instruction'> = {
  icon: 'text-box-outline',
  Input: InstructionPicture,
  Feedback: null,
  answeredByVerdict: false,
  Settings: InstructionSettings,
  ReportDetail: null,
};
