import { foldText } from '@loadgate/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../components/account/useSignOut';
import {
  DataList,
  EmptyState,
  errorMessage,
  Icon,
  IconDisc,
  Row,
  Screen,
  SearchField,
  Text,
  toast,
} from '../../components/common';
import type { ScreenProps } from '../../navigation/types';
import { device, useOnline, useSession } from '../../stores';

const SEARCHABLE_FROM = 9;

export function BranchPickerScreen({ navigation }: ScreenProps<'BranchPicker'>) {
  const { t } = useTranslation();
  const branches = useSession((session) => session.branches);
  const active = useSession((session) => session.activeBranch);
  const online = useOnline();
  const signOut = useSignOut();
  const [typed, setTyped] = useState('');

  const choose = async (id: string) => {
    try {
      await device().session.setBranch(id);
      if (active) navigation.goBack();
    } catch (error) {
      toast(errorMessage(t, error));
    }
  };

  return (
    <Screen
      testID="branch-picker"
      title={t('branchPicker.title')}
      scroll={false}
      actions={[!active && { icon: 'logout', label: t('settings.signOut.label'), onPress: signOut }]}
      toolbar={branches.length >= SEARCHABLE_FROM && <SearchField value={typed} onChangeText={setTyped} />}
    >
      <DataList
        testID="branch"
        items={branches.filter(({ name }) => foldText(name).includes(foldText(typed.trim())))}
        keyOf={(branch) => branch.id}
        onPress={({ id }) => choose(id)}
        header={<Text color="muted">{t(online ? 'branchPicker.hint' : 'branchPicker.offlineHint')}</Text>}
        empty={<EmptyState icon="magnify" title={t('ui.noMatch')} />}
        renderCard={({ id, name }) => (
          <Row gap="md">
            <IconDisc icon="office-building-outline" tone="primary" />
            <Text variant="cardTitle" style={{ flex: 1 }}>
              {name}
            </Text>
            {id === active?.id ? (
              <Icon name="check-circle" color="primary" />
            ) : (
              <Icon name="chevron-right" color="muted" />
            )}
          </Row>
        )}
      />
    </Screen>
  );
}
