import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

export const resultLook = {
  pass: { tone: 'ok', icon: 'check-circle' },
  passWithRemarks: { tone: 'warning', icon: 'alert' },
  fail: { tone: 'nok', icon: 'close-octagon' },
} as const;

export function ResultBadge({
  result,
  voided,
  testID = 'result-badge',
}: {
  result: keyof typeof resultLook;
  /** A voided report shows that in place of its result. */
  voided?: boolean;
  testID?: string;
}) {
  const { t } = useTranslation();
  if (voided) return <Badge icon="file-cancel-outline" label={t('voiding.badge')} testID={testID} />;
  return (
    <Badge {...resultLook[result]} solid={result !== 'pass'} label={t(`result.${result}`)} testID={testID} />
  );
}
