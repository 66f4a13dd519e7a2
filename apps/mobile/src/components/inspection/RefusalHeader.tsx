import { useTranslation } from 'react-i18next';
import { VerdictHeader } from './VerdictHeader';

/** Keeps room for the two lines of `truck` while they load. */
export function RefusalHeader({ truck = '\n' }: { truck: string | undefined }) {
  const { t } = useTranslation();
  return <VerdictHeader tone="nok" icon="close-octagon" title={t('result.fail')} detail={truck} />;
}
