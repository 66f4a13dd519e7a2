import { useEffect, useEffectEvent, useState } from 'react';

import { useOnline } from '../../stores';
import { isUnreachable } from '../common';
import { mediaKey, openMediaUri, type MediaSource } from './media-source';
import { useLoaded } from './useLoaded';

/** An address that an `Image` can show. Pass `onError` to it, so that a damaged file is reported too. */
export function useMediaUri(source: MediaSource) {
  const { value, error, retry } = useLoaded(
    mediaKey(source),
    () => openMediaUri(source),
    (file) => file.discard(),
  );
  const [undecodable, setUndecodable] = useState<string>();
  const online = useOnline();
  const retryIfCutOff = useEffectEvent(() => isUnreachable(error) && retry());
  useEffect(() => {
    if (online) retryIfCutOff();
  }, [online]);

  const damaged = value !== undefined && value.uri === undecodable;
  return {
    uri: damaged ? undefined : value?.uri,
    error: damaged ? new Error('The image could not be decoded') : error,
    onError: () => setUndecodable(value?.uri),
    retry: () => {
      setUndecodable(undefined);
      retry();
    },
  };
}
