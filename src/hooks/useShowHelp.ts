import { HelpContext } from '../context/contexts';
import type { HelpTopic } from '../domain/settings';
import { useRequiredContext } from './useRequiredContext';

/** Returns a function that shows a tooltip, unless it was already shown or help is off. */
export function useShowHelp(): (topic: HelpTopic) => void {
  return useRequiredContext(HelpContext);
}
