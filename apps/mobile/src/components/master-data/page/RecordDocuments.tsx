import { documentState, LICENCE_WARNING_DAYS, type AnyFields, type RecordKind } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../stores';
import { Badge, Card, IconButton, ListRow, QueryState, Row, RowGroup, Section, Text } from '../../common';
import { DOCUMENT_LOOKS, documentLinesOf, type DocumentLine } from '../record-documents';
import { useDocumentTypes } from '../record-queries';
import { ScanViewer } from '../ScanViewer';
import { useRecordWording } from '../useRecordWording';

interface RecordDocumentsProps {
  kind: RecordKind;
  record: AnyFields;
  onEdit: () => void;
}

export function RecordDocuments({ kind, record, onEdit }: RecordDocumentsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const types = useDocumentTypes();
  const { documentName } = useRecordWording();
  const { licenceExpiry: expiresOn, licenceNo: reference = '' } = record;
  return (
    <Section
      title={t('records.field.documents')}
      testID="record-documents"
      action={{ label: t('ui.edit'), onPress: onEdit }}
    >
      <QueryState query={types}>
        {(known) => {
          const lines = documentLinesOf(kind, record, known, today);
          if (lines.length === 0 && !expiresOn) {
            return (
              <Card>
                <Text color="muted">{t('records.document.noTypes')}</Text>
              </Card>
            );
          }
          return (
            <RowGroup>
              {!!expiresOn && (
                <DocumentRow
                  name={t('records.document.licence')}
                  held={{ expiresOn, reference, scanPath: null }}
                  state={documentState({ expiresOn, warningDays: LICENCE_WARNING_DAYS }, today)}
                  refuses={false}
                />
              )}
              {lines.map(({ typeId, ...line }) => (
                <DocumentRow key={typeId} name={documentName(typeId)} {...line} />
              ))}
            </RowGroup>
          );
        }}
      </QueryState>
    </Section>
  );
}

interface DocumentRowProps extends Pick<DocumentLine, 'state' | 'refuses'> {
  name: string;
  held?: Omit<NonNullable<DocumentLine['held']>, 'typeId'>;
}

function DocumentRow({ name, held, state, refuses }: DocumentRowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { line } = useRecordWording();
  const [viewing, setViewing] = useState(false);
  const date =
    held &&
    t(state === 'expired' ? 'finding.expiredOn' : 'records.document.until', {
      date: format.day(held.expiresOn),
    });
  return (
    <>
      <ListRow
        {...DOCUMENT_LOOKS[state]}
        title={name}
        subtitle={line([date, held?.reference])}
        action={
          held?.scanPath && (
            <IconButton
              icon="file-eye-outline"
              testID="scan-view"
              label={t('records.document.view')}
              onPress={() => setViewing(true)}
            />
          )
        }
      >
        <Row wrap gap="xs">
          <Badge tone={DOCUMENT_LOOKS[state].tone} label={t(`records.document.${state}`)} />
          {refuses && <Badge solid tone="nok" label={t('records.value.refusal')} />}
        </Row>
      </ListRow>
      {viewing && held?.scanPath && (
        <ScanViewer path={held.scanPath} title={name} onClose={() => setViewing(false)} />
      )}
    </>
  );
}
