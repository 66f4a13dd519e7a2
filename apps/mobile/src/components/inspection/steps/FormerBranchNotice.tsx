import { useTranslation } from 'react-i18next';
import { useDrafts, useSession } from '../../../stores';
import { Callout } from '../../common';

/** The name of a draft's branch, if the user has been taken out of it since. */
export function useFormerBranch(draftId: string | undefined): string | undefined {
  const { t } = useTranslation();
  const branches = useSession((session) => session.branches);
  return useDrafts((drafts) => {
    const draft = drafts.find(({ id }) => id === draftId);
    if (!draft || branches.some(({ id }) => id === draft.branchId)) return undefined;
    return draft.branch?.name ?? t('sync.formerBranch');
  });
}

export function FormerBranchNotice({ branch }: { branch: string }) {
  const { t } = useTranslation();
  return (
    <Callout
      tone="warning"
      title={t('inspection.formerBranch.title', { branch })}
      message={t('inspection.formerBranch.message')}
      testID="former-branch"
    />
  );
}
