import { toByteArray } from 'base64-js';
import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { FileContent } from '../../device/file-content';
import { radius, space } from '../../theme';
import { mediaColors } from '../../theme/media-colors';
import { Button, Card, confirmDiscard, Row, Text } from '../common';
import { DrawingSurface } from './DrawingSurface';
import { smoothPath } from './geometry';
import { countsAsSignature, SIGNATURE_AREA, type Stroke } from './signature-strokes';
import { StageModal } from './StageModal';
import { StageError } from './StageNotice';
import { useAttempt } from './useAttempt';

interface SignatureModalProps {
  title: string;
  /** If it throws, the pad stays open with the signature and says that it was not saved. */
  onSave: (png: FileContent) => unknown;
  onClose: () => void;
  /** Shown above the pad, such as a field for the signer's name. */
  children?: ReactNode;
}

// SVG rather than Skia: every inspection is signed, and must not wait for CanvasKit in a browser.
export function SignatureModal({ title, onSave, onClose, children }: SignatureModalProps) {
  const { t } = useTranslation();
  const drawing = useRef<Svg>(null);
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const { busy, error, run } = useAttempt();
  const signed = countsAsSignature(strokes);
  const { width, height } = SIGNATURE_AREA;

  const save = () =>
    run(async () => {
      const png = await new Promise<string>((resolve) => drawing.current?.toDataURL(resolve));
      // Android and iOS may wrap base64 in lines.
      await onSave({ bytes: toByteArray(png.replace(/\s/g, '')), mimeType: 'image/png' });
    });
  const close = async () => {
    if (!signed || (await confirmDiscard(t))) onClose();
  };

  return (
    <StageModal testID="signature" title={title} onClose={close}>
      <View style={styles.column}>
        {!!children && <Card>{children}</Card>}
        <DrawingSurface
          area={SIGNATURE_AREA}
          label={t('media.signature.pad')}
          testID="signature-pad"
          onBegin={(position) => setStrokes((drawn) => [...drawn, [position]])}
          onMove={(position) =>
            setStrokes((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), position]])
          }
        >
          {(scale) => (
            <View style={styles.paper}>
              <Svg
                ref={drawing}
                width={width * scale}
                height={height * scale}
                viewBox={`0 0 ${width} ${height}`}
              >
                <Rect width={width} height={height} fill={mediaColors.paper} />
                {strokes.map((stroke, index) => (
                  <Ink key={index} stroke={stroke} />
                ))}
              </Svg>
              <View style={styles.guide} />
            </View>
          )}
        </DrawingSurface>
        <Text color="onSolid" align="center" aria-live="polite">
          {t(strokes.length > 0 && !signed ? 'media.signature.tooShort' : 'media.signature.hint')}
        </Text>
        <StageError message={error ? t('media.saveFailed') : undefined} />
        <Row gap="md">
          <Button
            grow
            size="glove"
            variant="tint"
            tone="neutral"
            icon="eraser"
            label={t('media.signature.clear')}
            disabled={strokes.length === 0 || busy}
            onPress={() => setStrokes([])}
            testID="signature-clear"
          />
          <Button
            grow
            size="glove"
            icon="check"
            label={t('ui.done')}
            disabled={!signed}
            loading={busy}
            onPress={save}
            testID="signature-save"
          />
        </Row>
      </View>
    </StageModal>
  );
}

const Ink = memo(function Ink({ stroke }: { stroke: Stroke }) {
  return (
    <Path
      d={smoothPath(stroke)}
      fill="none"
      stroke={mediaColors.ink}
      strokeWidth={7}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: 900,
    alignSelf: 'center',
    gap: space.md,
    padding: space.md,
    paddingTop: 0,
  },
  paper: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  guide: {
    position: 'absolute',
    start: '8%',
    end: '8%',
    bottom: '25%',
    height: 1,
    backgroundColor: mediaColors.guide,
  },
});
