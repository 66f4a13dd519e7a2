import { makeStyles, radius } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { AbsentFile } from './ReportPhotos';
import type { ShownReport } from './useReport';

export function ReportSignature({
  id,
  label,
  shown,
}: {
  id: string | null;
  label: string;
  shown: ShownReport;
}) {
  const styles = useStyles();
  const file = shown.files[id ?? ''];
  if (!file) return <AbsentFile id={id} shown={shown} />;
  return (
    <MediaImage
      source={file.original}
      label={label}
      resizeMode="contain"
      style={styles.paper}
      testID="report-signature"
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  paper: {
    height: 88,
    maxWidth: 320,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.paper,
  },
}));
