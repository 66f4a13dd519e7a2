import type { BarcodeType } from 'expo-camera';
import type { CodeKinds, CodeReaderOptions, CodeReaderProps } from './code-reader.types';

const TYPES: Record<CodeKinds, BarcodeType[]> = {
  qr: ['qr'],
  any: ['qr', 'datamatrix', 'code128', 'code39', 'code93', 'ean13', 'ean8', 'upc_a', 'itf14'],
};

/** A device's camera reads codes itself. */
export function useCodeReader({ kinds, onRead }: CodeReaderOptions): CodeReaderProps {
  return {
    barcodeScannerSettings: { barcodeTypes: TYPES[kinds] },
    onBarcodeScanned: ({ data }) => onRead(data),
  };
}
