import { useAsyncAction } from './useAsyncAction';
import { usePlatform } from './usePlatform';

/** Returns a function that opens `url` in the browser. A failure shows in a toast. */
export function useOpenUrl(): (url: string) => void {
  const platform = usePlatform();
  return useAsyncAction((url: string) => platform.openUrl(url)).run;
}
