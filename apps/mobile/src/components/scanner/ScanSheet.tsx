import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PageSheet } from '../common';
import { CodeScanner } from './CodeScanner';

interface ScanSheetProps {
  title: string;
  onCode: (code: string) => void;
  onClose: () => void;
}

/** Reads one barcode or QR code, and closes. */
export function ScanSheet({ title, onCode, onClose }: ScanSheetProps) {
  const { t } = useTranslation();
  // One frame can show two seals.
  const hasRead = useRef(false);
  function read(code: string) {
    if (hasRead.current) return;
    hasRead.current = true;
    onCode(code);
    onClose();
  }
  return (
    <PageSheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button grow size="glove" variant="outline" label={t('scan.typeInstead')} onPress={onClose} />}
      testID="scan-sheet"
    >
      <CodeScanner kinds="any" onCode={read} />
    </PageSheet>
  );
}
