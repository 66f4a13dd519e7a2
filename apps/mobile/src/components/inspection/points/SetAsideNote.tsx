import type { Check } from '@loadgate/shared';
import { Button, Row, Stack, Text } from '../../common';
import { useChecklistTools } from '../checklist/checklist-context';
import { keepingSetAside } from '../checklist/nok-evidence';

/** Says where the comment and photos of a former NOK went. */
export function SetAsideNote({ check }: { check: Check }) {
  const { reader, change, answerTo } = useChecklistTools();
  return (
    <Row testID="set-aside">
      <Stack grow>
        <Text variant="meta" color="muted">
          {reader.t('checklist.setAside.note')}
        </Text>
      </Stack>
      {check.verdict !== null && (
        <Button
          variant="text"
          size="min"
          label={reader.t('checklist.setAside.keep')}
          onPress={() => change(check, keepingSetAside(answerTo(check)))}
          testID="keep-set-aside"
        />
      )}
    </Row>
  );
}
