/** The result of a supplementary request. `notVerified` is never shown as none, zero or safe. */
export type Verifiable<Value> = { status: 'verified'; value: Value } | { status: 'notVerified' };

export function mapVerifiable<Value, Result>(
  part: Verifiable<Value>,
  transform: (value: Value) => Result,
): Verifiable<Result> {
  return part.status === 'verified' ? { status: 'verified', value: transform(part.value) } : part;
}
