import { DEFAULT_VALID_MINUTES, HAZARD_CLASSES, hazardClassText, passTimeText } from '@loadgate/shared';
import { useTranslation } from 'react-i18next';
import { useMasterData } from '../../../stores';
import { MultiSelectField, SelectField } from '../../common';
import { useEditor, useEditorState } from '../editor/editor-context';

export function LoadLimitFields() {
  const { t } = useTranslation();
  const editor = useEditor();
  const { products } = useMasterData();
  const hazardClasses = useEditorState(({ content }) => content.hazardClasses) ?? [];
  const productIds = useEditorState(({ content }) => content.productIds) ?? [];
  const listed = products.all.filter(({ id, archived }) => !archived || productIds.includes(id));
  return (
    <>
      <MultiSelectField
        label={t('templates.field.hazardClasses')}
        placeholder={t('templates.value.none')}
        options={HAZARD_CLASSES.map((value) => ({ value, label: hazardClassText(value, { t }) }))}
        value={hazardClasses}
        onChange={(chosen) => editor.edit({ hazardClasses: chosen })}
        testID="field-hazard-classes"
      />
      <MultiSelectField
        label={t('templates.field.productIds')}
        placeholder={t('templates.value.none')}
        hint={t('templates.hint.loads')}
        emptyTitle={t('inspection.details.noProducts')}
        options={[
          ...listed.map(({ id, name }) => ({ value: id, label: name })),
          ...productIds
            .filter((id) => !products.get(id))
            .map((value) => ({ value, label: t('templates.value.unknown') })),
        ]}
        value={productIds}
        onChange={(chosen) => editor.edit({ productIds: chosen })}
        testID="field-product-ids"
      />
    </>
  );
}

const USUAL_MINUTES = [15, 30, 60, 120, 180, DEFAULT_VALID_MINUTES, 360, 480, 720, 1440];

export function PassTimeField() {
  const { t } = useTranslation();
  const editor = useEditor();
  const minutes = useEditorState(({ content }) => content.validMinutes) ?? DEFAULT_VALID_MINUTES;
  // The usual time is left unsaid, so that older apps can still use the template.
  const choose = (chosen: number) =>
    editor.edit({ validMinutes: chosen === DEFAULT_VALID_MINUTES ? null : chosen });
  return (
    <SelectField
      label={t('templates.field.validMinutes')}
      hint={t('templates.hint.validMinutes')}
      options={[...new Set([...USUAL_MINUTES, minutes])]
        .sort((a, b) => a - b)
        .map((time) => ({ value: String(time), label: passTimeText(time, { t }) }))}
      value={String(minutes)}
      onChange={(value) => choose(Number(value))}
      testID="field-valid-minutes"
    />
  );
}
