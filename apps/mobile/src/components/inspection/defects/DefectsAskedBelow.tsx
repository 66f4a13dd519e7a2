import { checkTitle, recheckKey, type KnownDefect } from '@loadgate/shared';
import { useShallow } from 'zustand/react/shallow';
import { Button, Card, Row, Stack, Text } from '../../common';
import { useChecklistState, useChecklistTools } from '../checklist/checklist-context';
import type { ChecklistState } from '../checklist/checklist-state';
import type { Guide } from '../checklist/useGuidedScroll';
import { DefectDetails } from './DefectDetails';

/** Each defect that the checklist's own points answer, with the key of the first of them. */
export function askedBelow({ evaluation }: ChecklistState): Map<KnownDefect, string> {
  const asked = new Map<KnownDefect, string>();
  for (const { key, defects, recheck } of evaluation.checks)
    if (defects && !recheck) for (const defect of defects) if (!asked.has(defect)) asked.set(defect, key);
  return asked;
}

/** Opens Step 2 with these too, and leads to their points. They are answered only there. */
export function DefectsAskedBelow({ guide }: { guide: Guide }) {
  const { reader, store } = useChecklistTools();
  const asked = useChecklistState(useShallow(askedBelow));
  const goTo = (key: string) => {
    store.setState({ current: key, spotlit: true });
    guide.jumpTo(key);
  };
  return (
    <Card testID="defects-asked-below">
      {[...asked].map(([defect, key]) => (
        <Stack key={recheckKey(defect)} gap="xs">
          <Row wrap justify="space-between">
            <Text variant="cardTitle">{checkTitle({ point: defect, instance: defect.repeat }, reader)}</Text>
            <Button
              variant="text"
              icon="arrow-down"
              label={reader.t('recheck.askedBelow')}
              onPress={() => goTo(key)}
              testID="go-to-defect"
            />
          </Row>
          <DefectDetails defect={defect} />
        </Stack>
      ))}
    </Card>
  );
}
