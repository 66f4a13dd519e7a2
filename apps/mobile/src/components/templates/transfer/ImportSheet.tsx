import { joinEdits, templateRule } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Callout,
  ListRow,
  LoadingState,
  PageSheet,
  SelectField,
  SwitchField,
  Text,
  toast,
} from '../../common';
import { ImportProblems } from '../../imports/ImportProblems';
import { tableErrorMessage } from '../../imports/pick-table';
import { useEditor } from '../editor/editor-context';
import { ChangeList } from '../review/ChangeList';
import { useImportPreview } from './useImportPreview';
import { useTemplateExports } from './useTemplateExports';

export function ImportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const { data: preview, error, isPending, mutate: read } = useImportPreview();
  const [spreadsheetExport] = useTemplateExports();
  const [removeUnlisted, setRemoveUnlisted] = useState(false);

  const needsEncoding = !!preview?.encodingChoices && !preview.choices.encoding;

  function apply() {
    if (!preview?.after) return;
    // A colleague's save may have been joined in while the preview was open.
    const versions = { base: preview.before, mine: preview.after, theirs: editor.store.getState().content };
    editor.adopt(joinEdits(templateRule, versions).joined);
    onClose();
    toast(t('templates.import.done'));
  }

  return (
    <PageSheet
      visible
      title={t('templates.import.title')}
      onClose={onClose}
      testID="import-sheet"
      footer={
        <>
          <Button
            grow
            variant={preview?.after ? 'outline' : 'solid'}
            label={t(preview ? 'templates.import.other' : 'templates.import.choose')}
            onPress={() => read({ removeUnlisted })}
            testID="choose-file"
          />
          {preview?.after && (
            <Button
              grow
              label={t('templates.import.apply')}
              disabled={preview.changes.length === 0}
              onPress={apply}
              testID="apply-import"
            />
          )}
        </>
      }
    >
      {isPending && <LoadingState />}
      {!!error && (
        <Callout tone="nok" title={t('templates.import.refused')} message={tableErrorMessage(t, error)} />
      )}
      {!preview && !isPending && (
        <>
          <ListRow
            icon="table"
            title={t('templates.import.table')}
            subtitle={t('templates.import.tableAbout')}
          />
          <ListRow
            icon="form-select"
            title={t('templates.import.xlsform')}
            subtitle={t('templates.import.xlsformAbout')}
          />
          <ListRow
            icon="code-json"
            title={t('templates.import.json')}
            subtitle={t('templates.import.jsonAbout')}
          />
          {spreadsheetExport && (
            <Button
              {...spreadsheetExport}
              variant="text"
              size="min"
              label={t('templates.import.startFromExport')}
            />
          )}
        </>
      )}
      {preview && <Text variant="cardTitle">{preview.file.name}</Text>}
      {preview?.encodingChoices && (
        <SelectField
          label={t('imports.questions.encoding')}
          hint={t('imports.question.encoding')}
          options={preview.encodingChoices}
          value={preview.choices.encoding}
          onChange={(encoding) => read({ ...preview.choices, file: preview.file, encoding })}
          testID="import-encoding"
        />
      )}
      {!needsEncoding && !!preview?.problems.length && (
        <>
          <Callout tone="nok" title={t('templates.import.refused')} message={t('templates.import.fix')} />
          <ImportProblems problems={preview.problems} />
        </>
      )}
      {!!preview?.notice && <Callout tone="warning" message={preview.notice} />}
      {!!preview?.rowNotices?.length && (
        <>
          <Text variant="cardTitle">{t('templates.import.notices')}</Text>
          <ImportProblems tone="warning" problems={preview.rowNotices} testID="import-notices" />
        </>
      )}
      {preview?.looksPrinted && (
        <SwitchField
          label={t('templates.import.printed')}
          value={!preview.choices.everyRow}
          onChange={(printed) => read({ ...preview.choices, file: preview.file, everyRow: !printed })}
          testID="read-as-printed"
        />
      )}
      {preview?.after && preview.isTable && preview.before.sections.length > 0 && (
        <SwitchField
          label={t('templates.import.removeUnlisted')}
          value={removeUnlisted}
          onChange={(remove) => {
            setRemoveUnlisted(remove);
            read({ ...preview.choices, file: preview.file, removeUnlisted: remove });
          }}
          testID="remove-unlisted"
        />
      )}
      {preview?.after && (
        <ChangeList changes={preview.changes} before={preview.before} after={preview.after} />
      )}
    </PageSheet>
  );
}
