import { findingDetail, findingTitle } from '@loadgate/shared';
import { useReader } from '../../../hooks/useReader';
import { device, useQueue, useSession } from '../../../stores';
import { Callout, Text } from '../../common';

/** For Home: the user's passes to which the server added remarks. They stop no truck, so they interrupt nobody. */
export function LateRemarks() {
  const reader = useReader();
  const { t } = reader;
  const lateVerdicts = useQueue((queue) => queue.lateVerdicts);
  const timezones = useSession((session) => session.timezones);
  return lateVerdicts
    .filter(({ result }) => result !== 'fail')
    .map(({ id, plate, branchId, findings }) => (
      <Callout
        key={id}
        tone="warning"
        title={t('inspection.late.remarks', { plate })}
        action={{
          label: t('inspection.late.dismiss'),
          onPress: () => void device().queue.dismissLateVerdict(id),
          testID: 'late-remarks-dismiss',
        }}
        testID="late-remarks"
      >
        {findings.map((finding, index) => (
          <Text key={index}>
            {[findingTitle(finding, reader), findingDetail(finding, reader, timezones[branchId])]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        ))}
      </Callout>
    ));
}
