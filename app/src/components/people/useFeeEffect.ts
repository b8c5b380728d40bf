import { feeEffectOf, type Book, type CommandType, type FeeEffect, type PayloadOf } from '@takhti/domain';
import { usePreview } from '../fees/usePreview';

/** What a command would do to the dues. Undefined when it would be refused. */
export function useFeeEffect<Type extends CommandType>(
  book: Book,
  type: Type,
  payload: PayloadOf<Type>,
): FeeEffect | undefined {
  const outcome = usePreview()(book, type, payload);
  return outcome.ok ? feeEffectOf(outcome.changes) : undefined;
}
