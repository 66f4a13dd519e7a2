import type { MasterKind, RecordQuery } from '@loadgate/shared';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../common';
import { KINDS } from './record-kinds';
import { recordApi, useRecord } from './record-queries';
import { useRecordWording } from './useRecordWording';

interface RecordPickerProps extends Omit<ComponentProps<typeof SelectField<string>>, 'search' | 'options'> {
  kind: MasterKind;
  only?: Partial<RecordQuery>;
  exceptId?: string;
}

/** Searches on the server, so it offers what another manager added a moment ago. */
export function RecordPicker({ kind, only, exceptId, ...field }: RecordPickerProps) {
  const { t } = useTranslation();
  const wording = useRecordWording();
  const chosen = useRecord(kind, field.value).data;

  async function search(text: string) {
    const { items, names } = await recordApi(kind).list({
      query: { archived: false, search: text.slice(0, 100), ...only },
    });
    return items
      .filter(({ id }) => id !== exceptId)
      .map((record) => ({
        value: record.id,
        label: wording.name(kind, record),
        detail: wording.line(
          KINDS[kind].summary
            .filter(({ type }) => type !== 'date')
            .map((each) => wording.value(record, each, names)),
        ),
      }));
  }

  return (
    <SelectField
      {...field}
      search={search}
      searchPlaceholder={t(`records.kind.${kind}.search`)}
      valueLabel={chosen && wording.name(kind, chosen)}
    />
  );
}
