import type { Pass, PassProblem } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { VerdictHeader } from '../inspection/VerdictHeader';

export const platesOf = ({ plate, trailerPlate }: Pass) => [plate, trailerPlate].filter(Boolean).join(' + ');

interface PassHeaderProps {
  pass: Pass | null;
  /** Null where the pass is good, which alone is green. */
  reason: PassProblem | null;
  withRemarks?: boolean;
}

export function PassHeader({ pass, reason, withRemarks }: PassHeaderProps) {
  const { t } = useTranslation();
  const plates = pass ? platesOf(pass) : undefined;
  if (reason || !pass)
    return (
      <VerdictHeader
        tone="nok"
        icon="close-octagon"
        title={t('result.fail')}
        lead={t(`pass.problem.${reason ?? 'none'}.title`)}
        detail={plates}
      />
    );
  return (
    <VerdictHeader
      tone="ok"
      icon="check-circle"
      title={t(withRemarks ? 'result.passWithRemarks' : 'result.pass')}
      lead={plates}
    />
  );
}
