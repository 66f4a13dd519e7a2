import { masterKindSchema } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, toast } from '../../components/common';
import { ChooseFile } from '../../components/imports/ChooseFile';
import { FileImport } from '../../components/imports/FileImport';
import { ImportSteps } from '../../components/imports/ImportSteps';
import { pickTable, tableErrorMessage } from '../../components/imports/pick-table';
import type { NamedFile } from '../../device/file-content';
import type { ScreenProps } from '../../navigation/types';

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  // In a browser the kind comes from the address.
  const kind = masterKindSchema.catch('vehicles').parse(route.params.kind);
  const [picked, setPicked] = useState<{ file: NamedFile; turn: number }>();

  async function pick() {
    try {
      const file = await pickTable();
      if (file) setPicked((last) => ({ file, turn: (last?.turn ?? 0) + 1 }));
    } catch (error) {
      toast(tableErrorMessage(t, error));
    }
  }

  if (picked)
    return (
      <FileImport key={`${kind}-${picked.turn}`} kind={kind} file={picked.file} onPick={() => void pick()} />
    );
  return (
    <Screen
      testID="import-screen"
      title={t(`imports.title.${kind}`)}
      toolbar={<ImportSteps current="file" />}
    >
      <ChooseFile kind={kind} onPick={() => void pick()} />
    </Screen>
  );
}
