import { MANAGERS, type CorrectiveAction } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBranchTime } from '../../hooks/useBranchTime';
import { useUser } from '../../stores';
import { Badge, Button, Card, Columns, Fact, Row, Text } from '../common';
import { ThumbnailStrip } from '../media/ThumbnailStrip';

/** Who found the defect repaired, when, and their evidence. */
export function ActionRepair({ action: { repair, status, branchId } }: { action: CorrectiveAction }) {
  const { t } = useTranslation();
  const branchTime = useBranchTime();
  const navigation = useNavigation();
  const manages = MANAGERS.includes(useUser().role);
  if (!repair) return null;

  const { inspectionId, comment } = repair;
  const label = t('actions.repair.photo');
  const photos = repair.photos.flatMap(({ id, originalPath, annotatedPath }) => {
    if (!originalPath) return [];
    const original = annotatedPath ? { media: originalPath } : undefined;
    return [{ id, source: { media: annotatedPath ?? originalPath }, original, label, caption: comment }];
  });
  return (
    <Card testID="action-repair">
      <Text variant="section">{t('actions.repair.title')}</Text>
      <Columns min={140}>
        <Fact label={t('actions.repair.by')} value={repair.byName} />
        <Fact label={t('actions.repair.at')} value={branchTime(repair.at, branchId)} />
      </Columns>
      {!!comment && <Text>{comment}</Text>}
      <ThumbnailStrip items={photos} />
      {inspectionId && repair.photos.length === 0 && <Text color="muted">{t('actions.repair.noPhoto')}</Text>}
      {photos.length < repair.photos.length && (
        <Badge tone="warning" icon="image-off-outline" label={t('report.fileOutstanding')} />
      )}
      {manages && status === 'done' && (
        <Text variant="meta" color="muted">
          {t('actions.repair.toVerify')}
        </Text>
      )}
      {inspectionId && (
        <Row>
          <Button
            variant="tint"
            size="min"
            icon="file-document-outline"
            label={t('actions.repair.openReport')}
            onPress={() => navigation.navigate('Report', { id: inspectionId })}
            testID="open-repair-report"
          />
        </Row>
      )}
    </Card>
  );
}
