import { Row } from '../../common';
import type { AnswerInputProps } from './answer-input';
import { VerdictButton } from './AnswerButton';

export function VerdictAnswer({ check, title }: AnswerInputProps) {
  return (
    <Row role="radiogroup" aria-label={title} align="stretch">
      <VerdictButton check={check} verdict="ok" />
      <VerdictButton check={check} verdict="nok" />
      {check.point.naAllowed !== false && <VerdictButton check={check} verdict="na" />}
    </Row>
  );
}
