import { type MasterKind, NetworkError } from '@loadgate/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NamedFile } from '../../device/file-content';
import { Button, Callout, Card, errorMessage, Screen, Stack, useUnsavedGuard } from '../common';
import { ColumnsStep } from './ColumnsStep';
import { ImportProgress } from './ImportProgress';
import { type ImportStep, ImportSteps } from './ImportSteps';
import { OutcomeDetails } from './OutcomeDetails';
import { useImport } from './useImport';

interface FileImportProps {
  kind: MasterKind;
  file: NamedFile;
  onPick: () => void;
}

/** From a chosen file to its results: columns and questions, the preview, then the commit. */
export function FileImport({ kind, file, onPick }: FileImportProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [previewing, setPreviewing] = useState(false);
  const { choices, choose, outcome, preview, commit, transfer, isDownloading, downloadRejected } = useImport(
    kind,
    file,
  );
  useUnsavedGuard(Object.keys(choices).length > 0 && !commit.isSuccess && !commit.isPending);

  const step: ImportStep = commit.isSuccess ? 'done' : previewing ? 'preview' : 'columns';
  const isCurrent = preview.isSuccess && !preview.isFetching;
  const progress = (work: 'preview' | 'commit') =>
    transfer && <ImportProgress key={transfer.progressId} transfer={transfer} work={work} />;
  const details = { isDownloading, onDownloadRejected: () => downloadRejected(t('imports.rejected.title')) };
  const otherFile = (
    <Button
      grow
      variant="outline"
      label={t('imports.otherFile')}
      onPress={onPick}
      testID="import-other-file"
    />
  );
  const failure = preview.isError && !preview.isFetching && (
    <Callout
      tone="nok"
      testID="import-error"
      message={errorMessage(t, preview.error)}
      action={
        preview.error instanceof NetworkError
          ? { label: t('ui.retry'), onPress: () => void preview.refetch() }
          : undefined
      }
    />
  );

  const screen = (body: ReactNode, footer?: ReactNode) => (
    <Screen
      // Each step starts at its top.
      key={step}
      testID="import-screen"
      title={t(`imports.title.${kind}`)}
      subtitle={file.name}
      onBack={commit.isPending ? false : step === 'preview' ? () => setPreviewing(false) : undefined}
      toolbar={
        <Stack>
          <ImportSteps current={step} />
          {failure}
        </Stack>
      }
      footer={footer}
    >
      {body}
    </Screen>
  );

  if (!outcome) return screen(preview.isFetching && <Card>{progress('preview')}</Card>, otherFile);
  if (commit.isPending) return screen(<Card>{progress('commit')}</Card>);
  if (commit.isSuccess) {
    return screen(
      <>
        <Callout
          tone="ok"
          testID="import-done"
          title={t('imports.done.title')}
          message={t(commit.data.counts.rejected > 0 ? 'imports.done.withRejected' : 'imports.done.message')}
        />
        <OutcomeDetails outcome={commit.data} {...details} />
      </>,
      <>
        {otherFile}
        <Button
          grow
          label={t('ui.done')}
          onPress={() => navigation.dispatch(StackActions.popTo('MasterData', { kind }))}
          testID="import-finish"
        />
      </>,
    );
  }

  if (step === 'columns') {
    const unanswered =
      outcome.columns.length === 0 || outcome.questions.some(({ id }) => !choices.answers?.[id]);
    return screen(
      <ColumnsStep outcome={outcome} choices={choices} onChoose={choose} />,
      <>
        {otherFile}
        <Button
          grow
          label={t(unanswered ? 'imports.questions.first' : 'imports.step.preview')}
          loading={preview.isFetching}
          disabled={unanswered || !isCurrent}
          onPress={() => setPreviewing(true)}
          testID="import-preview"
        />
      </>,
    );
  }

  const accepted = outcome.counts.created + outcome.counts.updated;
  return screen(
    <>
      {commit.isError ? (
        <Callout
          tone="nok"
          testID="import-error"
          message={
            commit.error instanceof NetworkError ? t('imports.noReply') : errorMessage(t, commit.error)
          }
        />
      ) : (
        <Callout tone="neutral" message={t(accepted > 0 ? 'imports.notSavedYet' : 'imports.nothingToDo')} />
      )}
      <OutcomeDetails outcome={outcome} {...details} />
    </>,
    <>
      <Button
        grow
        variant="outline"
        label={t('ui.back')}
        onPress={() => setPreviewing(false)}
        testID="import-back"
      />
      <Button
        grow
        label={t('imports.confirm', { number: accepted })}
        loading={preview.isFetching}
        disabled={accepted === 0 || !isCurrent}
        onPress={() => commit.mutate()}
        testID="import-confirm"
      />
    </>,
  );
}
