import { tabletCode, type Tablet } from '@loadgate/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi, useUser } from '../../stores';
import { confirm, errorMessage, Menu, toast } from '../common';
import { TABLETS_KEY } from './gate-queries';

type Command = 'retire' | 'endKey';

export function TabletMenu({ tablet: { id, state } }: { tablet: Tablet }) {
  const { t } = useTranslation();
  const api = useApi();
  const client = useQueryClient();
  const isAdmin = useUser().role === 'admin';
  const code = tabletCode(id);
  const { mutate } = useMutation({
    mutationFn: (command: Command) =>
      (command === 'retire' ? api.tablets.retire : api.tabletKeys.end)({ params: { id } }),
    onSuccess: (_reply, command) => {
      toast(t(`tablets.${command}.done`, { code }));
      return client.invalidateQueries({ queryKey: TABLETS_KEY });
    },
    onError: (error) => toast(errorMessage(t, error)),
  });

  const offered: Command[] = [];
  if (state === 'inUse' || state === 'silent') offered.push('retire');
  if (isAdmin && state !== 'keyEnded') offered.push('endKey');
  if (offered.length === 0) return null;

  const itemOf = (command: Command) => {
    const label = t(`tablets.${command}.action`);
    const destructive = command === 'endKey';
    const question = {
      title: t(`tablets.${command}.question`, { code }),
      message: t(`tablets.${command}.message`),
    };
    const onPress = async () => {
      if (await confirm({ ...question, confirmLabel: label, destructive })) mutate(command);
    };
    return { label, destructive, onPress, testID: `tablet-${command}` };
  };
  return <Menu items={offered.map(itemOf)} label={t('tablets.name', { code })} testID="tablet-menu" />;
}
