import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

export const resultLook = {
  pass: { tone: 'ok', icon: 'check-circle' },
  passWithRemarks: { tone: 'warning', icon: 'alert' },
  fail: { tone: 'nok', icon: 'close-octagon' },
} as const;

export function ResultBadge({
  result,
  testID = 'result-badge',
}: {
  result: keyof typeof resultLook;
  testID?: string;
}) {
  const { t } = useTranslation();
  return (
    <Badge {...resultLook[result]} solid={result !== 'pass'} label={t(`result.${result}`)} testID={testID} />
  );
}
