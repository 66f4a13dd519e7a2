import { allowsNotApplicable, type Check } from '@loadgate/shared';
import type { ReactNode } from 'react';
import { Row, Stack } from '../../common';
import { VerdictButton } from './AnswerButton';

interface OrNotApplicableProps {
  check: Check;
  onPress?: () => void;
  children: ReactNode;
}

/** An input, with the NA button beside it where the point allows one. */
export function OrNotApplicable({ check, onPress, children }: OrNotApplicableProps) {
  return (
    <Row align="flex-start">
      <Stack grow>{children}</Stack>
      {allowsNotApplicable(check.point) && (
        <VerdictButton narrow check={check} verdict="na" chosen={check.verdict === 'na'} onPress={onPress} />
      )}
    </Row>
  );
}
