import { isPdfPath, SHEET_LIMITS, sheetExampleSchema, type SheetFile } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius } from '../../../theme';
import { Card, Chip, IconButton, IconDisc, LocalizedTextField, Menu, Row, Stack } from '../../common';
import { MediaImage } from '../../media/MediaImage';
import { EXAMPLE_LOOKS } from '../SheetFigure';

interface FileCardProps {
  file: SheetFile;
  languages: readonly string[];
  /** Another file is on its way. */
  busy: boolean;
  onChange: (file: SheetFile) => void;
  onMoveUp: (() => void) | undefined;
  onMoveDown: (() => void) | undefined;
  onAnnotate: () => void;
  onReplace: () => void;
  onRemove: () => void;
}

export function FileCard({
  file,
  languages,
  busy,
  onChange,
  onMoveUp,
  onMoveDown,
  onAnnotate,
  onReplace,
  onRemove,
}: FileCardProps) {
  const { t } = useTranslation();
  const pdf = isPdfPath(file.path);
  return (
    <Card testID="sheet-file">
      <Row gap="none" align="flex-start">
        <Stack grow>
          {pdf ? (
            <IconDisc icon="file-pdf-box" tone="primary" />
          ) : (
            <MediaImage
              source={{ media: file.path }}
              label={t('sheets.files.image')}
              style={styles.thumbnail}
            />
          )}
        </Stack>
        <IconButton
          repeatable
          icon="arrow-up"
          label={t('sheets.files.moveUp')}
          disabled={!onMoveUp}
          onPress={() => onMoveUp?.()}
          testID="sheet-file-up"
        />
        <IconButton
          repeatable
          icon="arrow-down"
          label={t('sheets.files.moveDown')}
          disabled={!onMoveDown}
          onPress={() => onMoveDown?.()}
        />
        <Menu
          testID="sheet-file-menu"
          items={[
            !pdf && {
              icon: 'draw',
              label: t('sheets.files.annotate'),
              disabled: busy,
              onPress: onAnnotate,
              testID: 'sheet-file-annotate',
            },
            {
              icon: 'file-replace-outline',
              label: t('sheets.files.replace'),
              disabled: busy,
              onPress: onReplace,
              testID: 'sheet-file-replace',
            },
            {
              icon: 'trash-can-outline',
              label: t('sheets.files.remove'),
              destructive: true,
              onPress: onRemove,
              testID: 'sheet-file-remove',
            },
          ]}
        />
      </Row>
      {!pdf && (
        <Row wrap>
          {sheetExampleSchema.options.map((example) => (
            <Chip
              key={example}
              {...EXAMPLE_LOOKS[example]}
              label={t(`sheets.example.${example}`)}
              selected={file.example === example}
              onPress={() => onChange({ ...file, example: file.example === example ? null : example })}
              testID={`sheet-file-${EXAMPLE_LOOKS[example].tone}`}
            />
          ))}
        </Row>
      )}
      <LocalizedTextField
        multiline={!pdf}
        lines={2}
        optional
        label={t(pdf ? 'sheets.files.name' : 'sheets.files.caption')}
        languages={languages}
        maxLength={SHEET_LIMITS.lineLength}
        value={file.caption}
        onChange={(caption) => onChange({ ...file, caption })}
        testID="field-caption"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 128, height: 96, borderRadius: radius.control },
});
