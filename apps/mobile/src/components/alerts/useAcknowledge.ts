import type { Alert } from '@loadgate/shared';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { device } from '../../stores';
import { errorMessage, toast } from '../common';

export function useAcknowledge() {
  const { t } = useTranslation();
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ id }: Alert) => device().api().alerts.acknowledge({ params: { id } }),
    onSuccess: ({ plate }) => {
      toast(t('alerts.acknowledged', { plate }));
      return client.invalidateQueries({ queryKey: ['alerts'] });
    },
    onError: (error) => toast(errorMessage(t, error)),
  });
}
