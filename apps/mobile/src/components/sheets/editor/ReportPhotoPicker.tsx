import type { ReportSummary } from '@loadgate/shared';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBranchTime } from '../../../hooks/useBranchTime';
import { device } from '../../../stores';
import { radius } from '../../../theme';
import {
  Button,
  EmptyState,
  ListRow,
  PageSheet,
  QueryState,
  ResultBadge,
  Row,
  RowGroup,
  SearchField,
  Touchable,
} from '../../common';
import { MediaImage } from '../../media/MediaImage';
import { confirmSharing } from '../CopyToSheetButton';

interface ReportPhotoPickerProps {
  onPick: (path: string) => void;
  onClose: () => void;
}

export function ReportPhotoPicker({ onPick, onClose }: ReportPhotoPickerProps) {
  const { t } = useTranslation();
  const branchTime = useBranchTime();
  const [plate, setPlate] = useState('');
  const [report, setReport] = useState<ReportSummary>();
  const reports = useQuery({
    queryKey: ['reports', 'photo-picker', plate],
    queryFn: ({ signal }) =>
      device()
        .api()
        .reports.list({ query: { plate: plate || undefined }, signal }),
    placeholderData: keepPreviousData,
  });

  const pick = async (path: string) => {
    if (await confirmSharing(t)) onPick(path);
  };

  return (
    <PageSheet
      visible
      tall
      title={report?.plate ?? t('sheets.copy.title')}
      onClose={onClose}
      footer={report && <Button variant="text" label={t('ui.back')} onPress={() => setReport(undefined)} />}
    >
      {report ? (
        <ReportPhotos id={report.id} onPick={pick} />
      ) : (
        <>
          <SearchField
            value={plate}
            onChangeText={setPlate}
            maxLength={64}
            placeholder={t('sheets.copy.search')}
          />
          <QueryState
            query={reports}
            isEmpty={({ items }) => items.length === 0}
            empty={<EmptyState icon="magnify" title={t('sheets.copy.noReports')} />}
          >
            {({ items }) => (
              <RowGroup>
                {items.map((item) => (
                  <ListRow
                    key={item.id}
                    title={item.plate}
                    subtitle={`${branchTime(item.submittedAt, item.branchId)} · ${item.depotName}`}
                    onPress={() => setReport(item)}
                    testID="photo-picker-report"
                  >
                    <ResultBadge result={item.result} voided={!!item.voided} />
                  </ListRow>
                ))}
              </RowGroup>
            )}
          </QueryState>
        </>
      )}
    </PageSheet>
  );
}

function ReportPhotos({ id, onPick }: { id: string; onPick: (path: string) => unknown }) {
  const { t } = useTranslation();
  const paths = useQuery({
    queryKey: ['reports', 'photo-picker', id, 'photos'],
    queryFn: () => device().api().reports.get({ params: { id } }),
    select: ({ photos }) =>
      photos
        .flatMap(({ annotatedPath, originalPath }) => [annotatedPath, originalPath])
        .filter((path) => path !== null),
  });
  return (
    <QueryState
      query={paths}
      isEmpty={(found) => found.length === 0}
      empty={<EmptyState icon="image-off-outline" title={t('sheets.copy.noPhotos')} />}
    >
      {(found) => (
        <Row wrap>
          {found.map((path, index) => {
            const label = t('sheets.copy.photo', { number: index + 1 });
            return (
              <Touchable
                key={path}
                feedback="fade"
                aria-label={label}
                onPress={() => onPick(path)}
                testID="photo-picker-photo"
              >
                <MediaImage source={{ media: path }} label={label} style={styles.photo} />
              </Touchable>
            );
          })}
        </Row>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  photo: { width: 156, height: 117, borderRadius: radius.control },
});
