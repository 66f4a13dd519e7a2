import { isolateLeftToRight, tabletCode } from '@loadgate/shared';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useBranchTime } from '../../../hooks/useBranchTime';
import { device, useOnline, useSession } from '../../../stores';
import { Callout } from '../../common';

const ASK_EVERY_MS = 15_000;

/** Says that the truck has a good pass, or is open on another tablet. It stops nothing, and is silent where it cannot tell. */
export function AlreadyAtGate({ plate }: { plate: string }) {
  const { t } = useTranslation();
  const branchTime = useBranchTime();
  const online = useOnline();
  const branchId = useSession(({ activeBranch }) => activeBranch?.id) ?? '';
  // An answer from an earlier visit to this step must not show while the new one is fetched.
  const fresh = { subscribed: useIsFocused(), refetchInterval: ASK_EVERY_MS, gcTime: 0 };
  const check = useQuery({
    ...fresh,
    queryKey: ['at-gate', 'pass', branchId, plate],
    queryFn: () => device().passes.check({ text: plate }),
  }).data;
  const elsewhere = useQuery({
    ...fresh,
    enabled: online,
    queryKey: ['at-gate', 'open', branchId, plate],
    queryFn: ({ signal }) => {
      const tabletId = device().passes.tabletId() ?? undefined;
      return device().api().gate.openElsewhere({ query: { branchId, plate, tabletId }, signal });
    },
  });
  const pass = check?.reason === null ? check.pass : null;
  const other = online && !elsewhere.isError ? elsewhere.data?.items[0] : undefined;
  return (
    <>
      {pass && (
        <Callout
          icon="ticket-confirmation-outline"
          title={t('gate.alreadyCleared.title')}
          message={t('gate.alreadyCleared.message', {
            number: isolateLeftToRight(pass.number),
            time: branchTime(pass.validUntil, branchId),
          })}
          testID="already-cleared"
        />
      )}
      {other && (
        <Callout
          tone="warning"
          icon="tablet"
          title={t('gate.openElsewhere.title')}
          message={t('gate.openElsewhere.message', { name: other.userName, code: tabletCode(other.id) })}
          testID="open-elsewhere"
        />
      )}
    </>
  );
}
