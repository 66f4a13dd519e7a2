import { recheckKey, type Check } from '@loadgate/shared';
import { makeStyles, radius, space } from '../../../theme';
import { Stack, Text } from '../../common';
import { useChecklistTools } from '../checklist/checklist-context';
import { DefectDetails } from './DefectDetails';

/** The open defects that a card answers. */
export function CardDefects({ check: { defects = [], recheck } }: { check: Check }) {
  const { t } = useChecklistTools().reader;
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.panel}>
      {defects.map((defect) => (
        <DefectDetails key={recheckKey(defect)} defect={defect} />
      ))}
      {!recheck && (
        <Text variant="meta" color="muted">
          {t('recheck.okCloses')}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.page },
}));
