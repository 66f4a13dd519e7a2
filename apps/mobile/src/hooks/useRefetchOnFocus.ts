import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/** A tab stays mounted while it is hidden, so it must ask again when it is shown. */
export function useRefetchOnFocus(queryRoot: string) {
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void client.invalidateQueries({ queryKey: [queryRoot] }, { cancelRefetch: false });
    }, [client, queryRoot]),
  );
}
