import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSheet } from '../../stores';
import { makeStyles } from '../../theme';
import { IconButton } from '../common';
import { useSheetChange } from './useSheetChange';

const DOT = 12;

/** The info icon of a control point, with a dot when its sheet has changed since this user last opened it. */
export function SheetButton({ sheetId, onPress }: { sheetId: string; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { changed } = useSheetChange(sheetId, useSheet(sheetId));
  return (
    <View>
      <IconButton
        icon="information-outline"
        size="control"
        color="primary"
        label={t(changed ? 'sheets.openChanged' : 'sheets.open')}
        onPress={onPress}
        testID="sheet-button"
      />
      {changed && <View style={styles.dot} testID="sheet-changed-dot" />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  dot: {
    position: 'absolute',
    top: 8,
    end: 8,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: tones.warning.text,
    pointerEvents: 'none',
  },
}));
