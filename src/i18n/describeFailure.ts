import type { TFunction } from 'i18next';
import type { Failure } from '../domain/failure';

/** `summary` fits one line of a row or a toast; `title` and `message` fill an error state. */
type FailureText = { title: string; message: string; summary: string };

export function describeFailure(failure: Failure, t: TFunction): FailureText {
  const values = { source: 'source' in failure ? t(`common.sources.${failure.source}`) : '' };
  return {
    title: t(`failures.${failure.kind}.title`),
    message: t(`failures.${failure.kind}.message`, values),
    summary: t(`failures.${failure.kind}.summary`, values),
  };
}
