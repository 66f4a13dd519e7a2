import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApi } from '../../../stores';
import { useEditorSession, useSaverState } from '../editor/editor-context';

/** Which checks the saved draft's points are. It is asked again at each save only where `followSaves` is set. */
export function useCheckLinks({ followSaves = false } = {}) {
  const api = useApi();
  const { id } = useEditorSession().saver.store.getState().base;
  const revision = useSaverState(({ base }) => (followSaves ? base.revision : null));
  return useQuery({
    queryKey: ['template-check-links', id, revision],
    queryFn: () => api.templateLibrary.checkLinks({ params: { id } }),
    placeholderData: keepPreviousData,
  });
}
