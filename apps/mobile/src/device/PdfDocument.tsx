import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

import { mediaColors } from '../theme/media-colors';
import type { PdfDocumentProps } from './PdfDocument.types';
import { createTemporaryFile } from './temporary-file';

export function PdfDocument({ bytes, zoom, onPage, onError }: PdfDocumentProps) {
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    const created = Promise.resolve().then(() =>
      createTemporaryFile({ bytes, mimeType: 'application/pdf' }, 'view.pdf'),
    );
    created.then((file) => setUri(file.uri), onError);
    return () => void created.then((file) => file.discard(), onError);
  }, [bytes, onError]);

  if (!uri) return null;
  return (
    <Pdf
      source={{ uri }}
      scale={zoom}
      maxScale={4}
      fitPolicy={0}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onPage(1, pageCount)}
      onPageChanged={onPage}
      onError={onError}
      style={styles.document}
    />
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, backgroundColor: mediaColors.panel },
});
