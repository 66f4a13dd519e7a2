import type { Sheet, Verdict } from '@loadgate/shared';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { device, useSheet } from '../../stores';
import { Badge, Button, Callout, EmptyState, QueryState } from '../common';
import { SheetDrawer } from './SheetDrawer';
import { SheetView } from './SheetView';
import { useSheetChange } from './useSheetChange';

interface SheetPanelProps {
  /** Null while closed. */
  sheetId: string | null;
  onClose: () => void;
  /** Offers OK and NOK. Answering closes the panel. */
  answer?: { value: Verdict | null | undefined; onAnswer: (verdict: 'ok' | 'nok') => void };
  /** Shows the sheet as it was at that inspection. */
  reportId?: string;
  /** The revision that a draft or a report names. */
  revision?: number;
  /** That revision was saved no later than this. */
  savedBy?: string;
  /** In place of OK and NOK. */
  footer?: ReactNode;
  /** Below the sheet. */
  children?: ReactNode;
}

export function SheetPanel({ sheetId, ...props }: SheetPanelProps) {
  return sheetId ? <OpenPanel key={sheetId} sheetId={sheetId} {...props} /> : null;
}

function OpenPanel({
  sheetId,
  onClose,
  answer,
  reportId,
  revision,
  savedBy,
  footer,
  children,
}: SheetPanelProps & { sheetId: string }) {
  const { t } = useTranslation();
  const newest = useSheet(sheetId);
  const kept = useSheet(sheetId, revision, savedBy);
  const shown = reportId ? (revision === undefined ? undefined : kept) : (kept ?? newest);
  const answerButtons =
    answer &&
    (['ok', 'nok'] as const).map((verdict) => (
      <Button
        key={verdict}
        grow
        size="glove"
        tone={verdict}
        variant={answer.value === verdict ? 'solid' : 'outline'}
        icon={verdict === 'ok' ? 'check' : 'close'}
        label={t(`verdict.${verdict}`)}
        testID={`sheet-answer-${verdict}`}
        onPress={() => {
          answer.onAnswer(verdict);
          onClose();
        }}
      />
    ));

  return (
    <SheetDrawer onClose={onClose} footer={footer ?? answerButtons}>
      {shown ? (
        <CachedSheet sheet={shown} newest={newest} />
      ) : reportId ? (
        <SheetOfReport reportId={reportId} sheetId={sheetId} newest={newest} />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title={t('media.notDownloaded.title')}
          message={t('sheets.notSynced')}
        />
      )}
      {children}
    </SheetDrawer>
  );
}

function CachedSheet({ sheet, newest }: { sheet: Sheet; newest: Sheet | undefined }) {
  const { t } = useTranslation();
  const change = useSheetChange(sheet.id, sheet);
  const markSeen = useEffectEvent(change.markSeen);
  // On closing, so that the mark shows while it is read, and opening waits for no write.
  useEffect(() => () => markSeen(), []);
  return (
    <>
      {change.changed && (
        <Badge tone="warning" icon="update" label={t('sheets.changedSince')} testID="sheet-changed" />
      )}
      <SupersededNotice revision={sheet.revision} savedAt={sheet.updatedAt} newest={newest} />
      <SheetView sheet={sheet} />
    </>
  );
}

function SheetOfReport({
  reportId,
  sheetId,
  newest,
}: {
  reportId: string;
  sheetId: string;
  newest: Sheet | undefined;
}) {
  const params = { id: reportId, sheetId };
  const query = useQuery({
    queryKey: ['report-sheet', params],
    queryFn: () => device().api().library.reportSheet({ params }),
  });
  return (
    <QueryState query={query}>
      {(sheet) => (
        <>
          <SupersededNotice revision={sheet.revision} savedAt={sheet.savedAt} newest={newest} />
          <SheetView
            sheet={sheet}
            sourceOf={(path) => ({
              key: path,
              load: () =>
                device()
                  .api()
                  .library.reportSheetFile({ params: { ...params, '*': path } }),
            })}
          />
        </>
      )}
    </QueryState>
  );
}

function SupersededNotice({
  revision,
  savedAt,
  newest,
}: {
  revision: number;
  savedAt: string;
  newest: Sheet | undefined;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!newest || newest.revision <= revision) return null;
  return (
    <Callout
      icon="history"
      message={t('sheets.asInspected', { date: format.dateTime(savedAt) })}
      testID="sheet-as-inspected"
    />
  );
}
