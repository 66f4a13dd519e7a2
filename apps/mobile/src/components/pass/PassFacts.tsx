import { isolateLeftToRight, type Pass, type PassProblem } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useBranchTime } from '../../hooks/useBranchTime';
import { useMasterData } from '../../stores';
import { Card, Columns, Fact, Text } from '../common';

interface PassFactsProps {
  pass: Pass;
  loadedAt: string | null;
  /** Why it is not good. One that ended early is not said to be valid until later. */
  reason?: PassProblem | null;
  /** For the loading bay, which compares the plates with the truck. */
  withPlates?: boolean;
}

export function PassFacts({ pass, loadedAt, reason, withPlates }: PassFactsProps) {
  const { t } = useTranslation();
  const branchTime = useBranchTime();
  const depot = useMasterData().depots.get(pass.depotId)?.name;
  const fact = (
    label: string,
    value: string | null | undefined,
    variant: 'display' | 'section' = 'section',
  ) =>
    !!value && (
      <Fact
        label={label}
        value={
          <Text selectable variant={variant}>
            {value}
          </Text>
        }
      />
    );
  return (
    <Card testID="pass-facts">
      {withPlates && (
        <Columns min={240}>
          {fact(t('holder.vehicle'), pass.plate, 'display')}
          {fact(t('holder.trailer'), pass.trailerPlate, 'display')}
        </Columns>
      )}
      <Columns min={200}>
        {fact(t('reportText.product'), pass.productName ?? t('pass.noProduct'))}
        {fact(t('pass.orderNumber'), pass.orderNumber)}
      </Columns>
      <Columns min={200}>
        {loadedAt
          ? fact(t('pass.loadedAt'), branchTime(loadedAt, pass.branchId))
          : (!reason || reason === 'expired') &&
            fact(t('pass.validUntil'), branchTime(pass.validUntil, pass.branchId))}
        {fact(t('reportText.depot'), depot)}
      </Columns>
      {withPlates && fact(t('pass.number'), isolateLeftToRight(pass.number))}
    </Card>
  );
}
