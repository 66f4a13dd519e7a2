import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles, space, useBreakpoint } from '../../../theme';
import { ItemPane } from '../form/ItemPane';
import { Outline } from '../outline/Outline';
import { PreviewPane } from '../review/PreviewPane';
import { TranslationsPane } from '../review/TranslationsPane';
import { useEditorState } from './editor-context';
import { useLiveSelection } from './useLiveSelection';

/** Three panes on a desktop, two on a tablet, and one at a time on a phone. */
export const EditorPanes = memo(function EditorPanes() {
  const styles = useStyles();
  const breakpoint = useBreakpoint();
  const tab = useEditorState((state) => state.tab);
  const selection = useLiveSelection();
  if (tab === 'translations') return <TranslationsPane />;

  const [phone, desktop] = [breakpoint === 'phone', breakpoint === 'desktop'];
  const previewing = tab === 'preview' && !desktop;
  const formShown = !previewing && (!phone || selection !== null);
  const outlineCovered = phone && (previewing || formShown);
  return (
    <View style={[styles.panes, !(phone && formShown) && styles.underTabs]}>
      {!outlineCovered && (
        <View style={[styles.outline, phone ? styles.fill : styles.narrow]}>
          <Outline />
        </View>
      )}
      {formShown && <ItemPane selection={selection ?? SETTINGS} />}
      {(previewing || desktop) && (
        <View style={desktop ? styles.preview : styles.fill}>
          <PreviewPane />
        </View>
      )}
    </View>
  );
});

const SETTINGS = { kind: 'settings' } as const;

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  underTabs: { marginTop: space.sm, borderTopWidth: 1, borderColor: colors.divider },
  fill: { flex: 1, minWidth: 0 },
  outline: { backgroundColor: colors.card },
  narrow: { width: '29%', minWidth: 270, maxWidth: 360, borderEndWidth: 1, borderColor: colors.divider },
  preview: { width: '34%', maxWidth: 440, borderStartWidth: 1, borderColor: colors.divider },
}));
