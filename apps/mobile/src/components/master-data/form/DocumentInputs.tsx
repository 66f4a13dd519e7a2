import type { HeldDocument, RecordKind } from '@loadgate/shared';
import { useNavigation, StackActions } from '@react-navigation/native';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../stores';
import {
  Button,
  Card,
  Columns,
  DateField,
  IconButton,
  QueryState,
  Row,
  Section,
  Stack,
  Text,
  TextField,
} from '../../common';
import { documentLinesOf } from '../record-documents';
import { useDocumentTypes } from '../record-queries';
import { useRecordWording } from '../useRecordWording';
import { ScanInput } from './ScanInput';
import type { RecordFormState } from './useRecordForm';

interface DocumentInputsProps {
  kind: RecordKind;
  form: RecordFormState;
  onBusy: (busy: boolean) => void;
}

export function DocumentInputs({ kind, form, onBusy }: DocumentInputsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const types = useDocumentTypes();
  const [type, documents] = useWatch({ control: form.control, name: ['type', 'documents'] });
  // Which documents a vehicle needs depends on its type.
  if (kind === 'vehicles' && !type) return null;

  const defineType = () => navigation.dispatch(StackActions.push('RecordForm', { kind: 'documentTypes' }));
  return (
    <Section title={t('records.field.documents')}>
      <QueryState query={types}>
        {(known) => {
          const lines = documentLinesOf(kind, { type, documents }, known, today);
          if (lines.length > 0)
            return lines.map(({ typeId, held }) => (
              <DocumentInput key={typeId} {...{ form, typeId, held, onBusy }} />
            ));
          return (
            <Card>
              <Text color="muted">{t('records.document.noTypes')}</Text>
              <Button
                variant="outline"
                icon="plus"
                label={t('records.kind.documentTypes.add')}
                onPress={defineType}
              />
            </Card>
          );
        }}
      </QueryState>
    </Section>
  );
}

interface DocumentInputProps extends Omit<DocumentInputsProps, 'kind'> {
  typeId: string;
  held: HeldDocument | undefined;
}

function DocumentInput({ form, typeId, held, onBusy }: DocumentInputProps) {
  const { t } = useTranslation();
  const name = useRecordWording().documentName(typeId);
  const all = () => form.getValues('documents') ?? [];
  const place = () => all().findIndex((document) => document.typeId === typeId);
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const problems = errors.documents?.[place()];

  /** A document with nothing left in it is dropped. Reads the form afresh, since a scan arrives later. */
  function change(patch: Partial<HeldDocument>) {
    const documents = [...all()];
    const at = place() < 0 ? documents.length : place();
    const next = { typeId, expiresOn: '', reference: '', scanPath: null, ...documents[at], ...patch };
    documents.splice(at, 1, ...(next.expiresOn || next.reference || next.scanPath ? [next] : []));
    form.setValue('documents', documents, { shouldValidate: isSubmitted });
  }

  return (
    <Card testID={`document-${typeId}`}>
      <Row>
        <Stack grow>
          <Text variant="cardTitle">{name}</Text>
        </Stack>
        {held && (
          <IconButton
            icon="delete-outline"
            label={t('records.document.remove', { name })}
            onPress={() => change({ expiresOn: '', reference: '', scanPath: null })}
          />
        )}
      </Row>
      <Columns min={220}>
        <DateField
          testID="document-expiry"
          label={t('records.document.expiresOn')}
          value={held?.expiresOn || null}
          error={problems?.expiresOn?.message ?? problems?.typeId?.message}
          onChange={(day) => change({ expiresOn: day ?? '' })}
        />
        <TextField
          optional
          testID="document-reference"
          label={t('records.document.reference')}
          autoCorrect={false}
          value={held?.reference ?? ''}
          error={problems?.reference?.message}
          onChangeText={(reference) => change({ reference })}
        />
      </Columns>
      <ScanInput
        title={name}
        path={held?.scanPath ?? null}
        error={problems?.scanPath?.message}
        onChange={(scanPath) => change({ scanPath })}
        onBusy={onBusy}
      />
    </Card>
  );
}
