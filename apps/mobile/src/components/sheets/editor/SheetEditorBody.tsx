import { sheetLanguages } from '@loadgate/shared';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { makeStyles, space } from '../../../theme';
import { Card, ChipGroup, FormError, FormScroll, Text } from '../../common';
import { GoneNotice } from '../../saving/GoneNotice';
import { SheetView } from '../SheetView';
import { contentOf } from './sheet-form';
import { SheetClashes } from './SheetClashes';
import { SheetFields } from './SheetFields';
import { SheetNotices } from './SheetNotices';
import type { SheetEditing } from './useSheetForm';

const ROOM_FOR_BOTH = 1000;

interface SheetEditorBodyProps {
  editing: SheetEditing;
  /** Below the fields. */
  children?: ReactNode;
}

/** The fields and the inspector's view of them: side by side where there is room, otherwise one at a time. */
export function SheetEditorBody({ editing, children }: SheetEditorBodyProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [pane, setPane] = useState<'fields' | 'preview'>('fields');
  const { control } = editing.form;
  const content = useWatch({ control, compute: contentOf });
  const both = width >= ROOM_FOR_BOTH;

  return (
    <View style={styles.body} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {!both && (
        <View style={styles.switcher}>
          <ChipGroup
            label={t('sheets.editor.title')}
            options={[
              { value: 'fields', label: t('ui.edit'), icon: 'pencil-outline' },
              { value: 'preview', label: t('sheets.editor.preview'), icon: 'eye-outline' },
            ]}
            value={pane}
            onChange={setPane}
            testID="sheet-pane"
          />
        </View>
      )}
      <View style={styles.panes}>
        <FormScroll
          style={both || pane === 'fields' ? styles.pane : styles.hidden}
          contentContainerStyle={styles.column}
        >
          <SheetNotices editing={editing} />
          <SheetFields editing={editing} content={content} />
          {children}
        </FormScroll>
        {(both || pane === 'preview') && (
          <ScrollView
            tabIndex={0}
            style={both ? styles.side : styles.pane}
            contentContainerStyle={styles.column}
            testID="sheet-preview"
          >
            <Text variant="label" color="muted">
              {t('sheets.editor.previewTitle')}
            </Text>
            <Card>
              {sheetLanguages(content).length + content.mediaPaths.length > 0 ? (
                <SheetView sheet={content} />
              ) : (
                <Text color="muted">{t('sheets.editor.previewEmpty')}</Text>
              )}
            </Card>
          </ScrollView>
        )}
      </View>
      {editing.question && <SheetClashes question={editing.question} />}
      {editing.gone && (
        <View style={styles.error}>
          <GoneNotice
            gone={editing.gone}
            keep={{ label: t('saving.gone.saveAsNew'), onPress: () => void editing.saveAsNew() }}
          />
        </View>
      )}
      {editing.form.formState.errors.root && (
        <View style={styles.error}>
          <FormError control={control} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  body: { flex: 1, backgroundColor: colors.page },
  switcher: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1, flexBasis: 0 },
  hidden: { display: 'none' },
  side: {
    flexGrow: 0,
    flexShrink: 0,
    flexBasis: '36%',
    maxWidth: 560,
    borderStartWidth: 1,
    borderColor: colors.divider,
  },
  column: { width: '100%', maxWidth: 1000, alignSelf: 'center', gap: space.lg, padding: space.lg },
  error: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
