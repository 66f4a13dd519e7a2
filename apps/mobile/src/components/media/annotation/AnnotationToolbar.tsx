import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, space, target } from '../../../theme';
import { mediaColors } from '../../../theme/media-colors';
import { Icon, IconButton, Row, Text, Touchable, type IconName } from '../../common';
import type { Tool } from './marks';

const TOOLS: { name: Tool; icon: IconName }[] = [
  { name: 'arrow', icon: 'arrow-top-right' },
  { name: 'circle', icon: 'circle-outline' },
  { name: 'freehand', icon: 'gesture' },
  { name: 'label', icon: 'format-text' },
  { name: 'eraser', icon: 'eraser' },
];

interface AnnotationToolbarProps {
  tool: Tool;
  onTool: (tool: Tool) => void;
  onUndo: (() => void) | undefined;
  onRedo: (() => void) | undefined;
}

export function AnnotationToolbar({ tool, onTool, onUndo, onRedo }: AnnotationToolbarProps) {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={styles.bar}>
      <Row grow gap="none" role="radiogroup" aria-label={t('media.annotate.tool')}>
        {TOOLS.map(({ name, icon }) => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === tool}
            feedback="fade"
            onPress={() => onTool(name)}
            testID={`annotator-tool-${name}`}
            style={[styles.tool, name === tool && styles.chosen]}
          >
            <Icon name={icon} size={24} color="onSolid" />
            <Text variant="meta" color="onSolid" align="center" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t(`media.annotate.tools.${name}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <IconButton
        repeatable
        icon="undo"
        size="control"
        color="onSolid"
        label={t('media.annotate.undo')}
        disabled={!onUndo}
        onPress={() => onUndo?.()}
        testID="annotator-undo"
      />
      <IconButton
        repeatable
        icon="redo"
        size="control"
        color="onSolid"
        label={t('media.annotate.redo')}
        disabled={!onRedo}
        onPress={() => onRedo?.()}
        testID="annotator-redo"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.xs, borderRadius: radius.card, backgroundColor: mediaColors.panel },
  tool: {
    flex: 1,
    minHeight: target.glove,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: mediaColors.action },
});
