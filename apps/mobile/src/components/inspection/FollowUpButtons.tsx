import { followUpsOf } from '@loadgate/offline';
import type { FollowUp, Report } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { device, useBranchInspections, useDrafts } from '../../stores';
import { Button, Columns } from '../common';
import { followUpFields } from './details/follow-up';

/** The two ways on from a refusal. One that is already under way is taken up again. */
export function FollowUpButtons({ report, onOpen }: { report: Report; onOpen: (draftId: string) => void }) {
  const { t } = useTranslation();
  const drafts = useDrafts((all) => all.filter(({ follows }) => follows?.inspectionId === report.id));
  const begin = (kind: FollowUp['kind']) => {
    const begun = drafts.find(({ follows }) => follows?.kind === kind);
    onOpen((begun ?? device().drafts.create(followUpFields(report, kind, device().now()))).id);
  };
  const followUps = followUpsOf(report, useBranchInspections());
  const replaced = followUps.some(({ kind, result }) => kind === 'replacement' && result !== 'fail');
  return (
    <Columns min={250}>
      {!replaced && (
        <Button
          size="glove"
          icon="swap-horizontal"
          label={t('inspection.followUp.replacement')}
          onPress={() => begin('replacement')}
          testID="inspect-replacement"
        />
      )}
      <Button
        size="glove"
        variant="outline"
        icon="refresh"
        label={t('inspection.followUp.repeat')}
        onPress={() => begin('repeat')}
        testID="inspect-again"
      />
    </Columns>
  );
}
