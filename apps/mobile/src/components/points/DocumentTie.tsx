import { HOLDERS, LICENCE, localize } from '@loadgate/shared';
import { useReader } from '../../hooks/useReader';
import { SelectField } from '../common';
import { useDocumentTypes } from '../master-data/record-queries';
import { useItemField } from '../templates/form/ItemForm';

const ANY_HOLDER = 'any';

/** In the editor: the document whose date on record a date point shows. */
export function DocumentTie() {
  const { t, languages } = useReader();
  const [typeId, changeType] = useItemField('documentTypeId');
  const [holder, changeHolder] = useItemField('documentOf');
  const [rule] = useItemField('dateRule');
  const types = useDocumentTypes().data ?? [];
  const options = [
    { value: LICENCE, label: t('reportText.licence') },
    ...types
      .filter(({ id, archived }) => !archived || id === typeId)
      .map(({ id, name }) => ({ value: id, label: localize(name, languages) })),
  ];
  const hint = typeId && rule?.kind === 'maxAgeMonths' ? 'documentWithAge' : 'documentTypeId';
  return (
    <>
      <SelectField
        optional
        label={t('templates.field.documentTypeId')}
        hint={t(`templates.hint.${hint}`)}
        options={options}
        value={typeId}
        valueLabel={
          typeId ? (options.find(({ value }) => value === typeId)?.label ?? t('templates.value.unknown')) : ''
        }
        onChange={(id) => changeType(id)}
        onClear={() => changeType(undefined)}
        testID="document-type"
      />
      {!!typeId && typeId !== LICENCE && (
        <SelectField
          label={t('templates.field.documentOf')}
          options={[
            { value: ANY_HOLDER, label: t('templates.value.anyHolder') },
            ...HOLDERS.map((value) => ({ value, label: t(`holder.${value}`) })),
          ]}
          value={holder ?? ANY_HOLDER}
          onChange={(chosen) => changeHolder(HOLDERS.find((each) => each === chosen))}
          testID="document-of"
        />
      )}
    </>
  );
}
