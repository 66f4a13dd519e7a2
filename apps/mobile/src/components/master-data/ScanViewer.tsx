import { isPdfPath } from '@loadgate/shared';
import { ImageViewerModal } from '../media/ImageViewerModal';
import { PdfViewerModal } from '../media/PdfViewerModal';

interface ScanViewerProps {
  path: string;
  title: string;
  onClose: () => void;
}

export function ScanViewer({ path, title, onClose }: ScanViewerProps) {
  const source = { media: path };
  return isPdfPath(path) ? (
    <PdfViewerModal source={source} title={title} fileName="scan.pdf" onClose={onClose} />
  ) : (
    <ImageViewerModal items={[{ id: path, source, label: title }]} initialIndex={0} onClose={onClose} />
  );
}
