import type { Translate } from '@loadgate/shared';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { device } from '../../stores';
import { confirm, errorMessage, IconButton, OptionSheet, toast } from '../common';
import { useSheetOptions } from './useSheetsByTitle';

export const confirmSharing = (t: Translate) =>
  confirm({
    title: t('sheets.copy.confirmTitle'),
    message: t('sheets.copy.confirmMessage'),
    confirmLabel: t('sheets.copy.confirm'),
  });

/** Lets a manager take a report's photo, by its media path, into the editor of a sheet. */
export function CopyToSheetButton({ path }: { path: string }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <IconButton
        icon="book-plus-outline"
        color="primary"
        label={t('sheets.copy.toSheet')}
        onPress={() => setChoosing(true)}
        testID="copy-to-sheet"
      />
      {choosing && <SheetChoice path={path} onClose={() => setChoosing(false)} />}
    </>
  );
}

function SheetChoice({ path, onClose }: { path: string; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const search = useSheetOptions();

  const copyInto = async (id?: string) => {
    if (!(await confirmSharing(t))) return;
    try {
      const copy = await device().api().library.copyPhoto({ body: { path } });
      onClose();
      navigation.navigate('SheetEditor', { id, addFile: copy.path });
    } catch (error) {
      toast(errorMessage(t, error));
    }
  };

  return (
    <OptionSheet
      title={t('sheets.copy.toSheet')}
      selected={[]}
      search={search}
      create={{ label: t('sheets.create'), onPress: () => void copyInto() }}
      onPick={({ value }) => void copyInto(value)}
      onClose={onClose}
    />
  );
}
