import { memo } from 'react';
import { StyleSheet, Text as Run } from 'react-native';

import { space } from '../../theme';
import { Row, Stack, Text } from '../common';
import { parseFormattedText, type TextBlock } from './parse-formatted-text';

const INDENT = 22;

export const FormattedText = memo(function FormattedText({ source }: { source: string }) {
  return (
    <Stack gap="sm" testID="sheet-body">
      {parseFormattedText(source).map((block, index) => (
        <Block key={index} block={block} first={index === 0} />
      ))}
    </Stack>
  );
});

function Block({ block: { heading, depth, marker, runs }, first }: { block: TextBlock; first: boolean }) {
  const content = runs.map(({ text, bold }, index) =>
    bold ? (
      <Run key={index} style={styles.bold}>
        {text}
      </Run>
    ) : (
      text
    ),
  );
  if (heading) {
    return (
      <Text variant="cardTitle" bold role="heading" aria-level={3} style={!first && styles.heading}>
        {content}
      </Text>
    );
  }
  if (depth === 0) return <Text>{content}</Text>;
  return (
    <Row align="flex-start" gap="xs" style={{ paddingStart: (depth - 1) * INDENT }}>
      <Text color="muted" style={styles.marker}>
        {marker}
      </Text>
      <Text style={styles.item}>{content}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  heading: { marginTop: space.sm },
  marker: { minWidth: INDENT - space.xs },
  item: { flex: 1 },
});
