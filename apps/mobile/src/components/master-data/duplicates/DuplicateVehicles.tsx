import type { Names } from '@loadgate/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Icon, Row, Stack, Touchable } from '../../common';
import { RecordCard } from '../list/RecordCard';
import type { StoredRecord } from '../record-queries';

interface DuplicateVehiclesProps {
  /** All that have one plate. */
  vehicles: StoredRecord[];
  names?: Names;
  /** The vehicle whose page this is on, which needs no card. */
  shownId?: string;
}

/** The vehicles of one plate, and the way to merge them, two at a time. */
export function DuplicateVehicles({ vehicles, names, shownId }: DuplicateVehiclesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The merge proposes to keep a vehicle that is approved and in use.
  const doubt = ({ archived, provisional }: StoredRecord) => (archived ? 2 : provisional ? 1 : 0);
  const [survivor, duplicate] = [...vehicles].sort((a, b) => doubt(a) - doubt(b));
  return (
    <Stack>
      {vehicles
        .filter(({ id }) => id !== shownId)
        .map((record) => (
          <Touchable
            key={record.id}
            feedback="fade"
            testID="duplicate-vehicle"
            onPress={() =>
              navigation.dispatch(StackActions.push('Record', { kind: 'vehicles', id: record.id }))
            }
          >
            <Row>
              <Stack grow gap="xs">
                <RecordCard kind="vehicles" record={record} names={names} />
              </Stack>
              <Icon name="chevron-right" color="muted" />
            </Row>
          </Touchable>
        ))}
      {survivor && duplicate && (
        <Row>
          <Button
            size="min"
            variant="outline"
            icon="call-merge"
            testID="merge-duplicates"
            label={t('records.action.merge')}
            onPress={() =>
              navigation.navigate('RecordMerge', { kind: 'vehicles', id: duplicate.id, intoId: survivor.id })
            }
          />
        </Row>
      )}
    </Stack>
  );
}
