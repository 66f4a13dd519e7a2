import { ApiError, recordKindSchema, type RecordKind } from '@loadgate/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState, Screen } from '../common';
import { useRecord, type StoredRecord } from './record-queries';

interface RecordGateProps {
  kind: RecordKind;
  id: string;
  /** Keeps showing a record that has since been deleted, as a form must, lest typing be lost. */
  keep?: boolean;
  children: (record: StoredRecord) => ReactNode;
}

/** A screen for one record: its children once it has loaded, and until then why not. */
export function RecordGate(props: RecordGateProps) {
  // The kind may come from a mistyped address.
  return recordKindSchema.safeParse(props.kind).success ? <Loaded {...props} /> : <RecordGone />;
}

function Loaded({ kind, id, keep, children }: RecordGateProps) {
  const { t } = useTranslation();
  const { data, error, refetch } = useRecord(kind, id);
  const gone = error instanceof ApiError && error.status === 404;
  if (data && (keep || !gone)) return children(data);
  if (gone) return <RecordGone />;
  return (
    <Screen title={t(`records.kind.${kind}.one`)}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}

export function RecordGone() {
  const { t } = useTranslation();
  return (
    <Screen title={t('records.title')}>
      <EmptyState icon="file-hidden" title={t('errors.notFound')} message={t('records.page.gone')} />
    </Screen>
  );
}
