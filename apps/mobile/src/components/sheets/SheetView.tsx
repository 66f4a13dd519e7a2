import { arrangeSheetFiles, languageName, type SheetContent } from '@loadgate/shared';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { makeStyles, radius, space } from '../../theme';
import { Callout, ChipGroup, Icon, ListRow, Row, Text } from '../common';
import { ImageViewerModal, type ViewerItem } from '../media/ImageViewerModal';
import type { MediaSource } from '../media/media-source';
import { PdfViewerModal } from '../media/PdfViewerModal';
import { FormattedText } from './FormattedText';
import { ReadingDirection } from './ReadingDirection';
import { SheetFigure } from './SheetFigure';
import { useSheetReader } from './useSheetReader';

interface SheetViewProps {
  sheet: SheetContent;
  /** Where its files come from, if not from this device's cache or `GET /media`. */
  sourceOf?: (path: string) => MediaSource;
}

const fromLibrary = (path: string): MediaSource => ({ media: path });

/** A whole sheet. Inspectors, the editor's preview, the history and reports all show this one view. */
export function SheetView({ sheet, sourceOf = fromLibrary }: SheetViewProps) {
  const themed = useStyles();
  const reader = useSheetReader(sheet);
  const { t, read } = reader;
  const [opened, setOpened] = useState<string>();
  const close = () => setOpened(undefined);

  const title = read(sheet.title);
  const body = read(sheet.body);
  const criteria = sheet.refuseWhen.map(read).filter(Boolean);
  const { comparisons, images, pdfs } = arrangeSheetFiles(sheet);
  const pictures = [...comparisons.flat(), ...images];

  const exampleOf = (path: string) => sheet.mediaNotes[path]?.example ?? null;
  const captionOf = (path: string) => read(sheet.mediaNotes[path]?.caption);
  const pdfTitle = (path: string) =>
    captionOf(path) || t('sheets.document', { number: pdfs.indexOf(path) + 1 });
  const itemOf = (path: string): ViewerItem => {
    const example = exampleOf(path);
    return {
      id: path,
      source: sourceOf(path),
      label: example ? t(`sheets.example.${example}`) : title,
      caption: captionOf(path),
    };
  };
  const figures = (paths: string[]) => (
    <Row key={paths[0]} align="stretch">
      {paths.map((path) => (
        <SheetFigure
          key={path}
          item={itemOf(path)}
          example={exampleOf(path)}
          onPress={() => setOpened(path)}
        />
      ))}
    </Row>
  );

  return (
    <View testID="sheet-view" style={styles.parts}>
      <ReadingDirection reader={reader}>
        <Text variant="title" role="heading" aria-level={2} testID="sheet-title">
          {title}
        </Text>
      </ReadingDirection>
      {reader.languages.length > 1 && (
        <ChipGroup
          label={t('sheets.language')}
          options={reader.languages.map((value) => ({ value, label: languageName(value) }))}
          value={reader.language}
          onChange={reader.choose}
          testID="sheet-language"
        />
      )}
      <ReadingDirection reader={reader} style={styles.parts}>
        {comparisons.map(figures)}
        {criteria.length > 0 && (
          <Callout
            tone="nok"
            icon="hand-back-right-outline"
            title={t('sheets.refuseWhen')}
            testID="sheet-criteria"
          >
            {criteria.map((criterion, index) => (
              <Row key={index} align="flex-start">
                <Text color="nok" aria-hidden>
                  •
                </Text>
                <Text style={styles.fill}>{criterion}</Text>
              </Row>
            ))}
          </Callout>
        )}
        {!!body && <FormattedText source={body} />}
        {images.map((path) => figures([path]))}
        {pdfs.map((path) => (
          <View key={path} style={themed.document}>
            <ListRow
              icon="file-pdf-box"
              title={pdfTitle(path)}
              onPress={() => setOpened(path)}
              testID="sheet-pdf"
            />
          </View>
        ))}
        {!!sheet.regulation && (
          <Row align="flex-start">
            <Icon name="scale-balance" size={18} color="muted" />
            <Text variant="meta" color="muted" style={styles.fill}>
              {t('sheets.regulationLine', { regulation: sheet.regulation })}
            </Text>
          </Row>
        )}
      </ReadingDirection>
      {opened && pictures.includes(opened) && (
        <ImageViewerModal
          items={pictures.map(itemOf)}
          initialIndex={pictures.indexOf(opened)}
          onClose={close}
        />
      )}
      {opened && pdfs.includes(opened) && (
        <PdfViewerModal
          source={sourceOf(opened)}
          title={pdfTitle(opened)}
          fileName={`${pdfTitle(opened).slice(0, 60)}.pdf`}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { gap: space.md },
  fill: { flex: 1 },
});

const useStyles = makeStyles(({ colors }) => ({
  document: { overflow: 'hidden', borderRadius: radius.control, borderWidth: 1, borderColor: colors.divider },
}));
