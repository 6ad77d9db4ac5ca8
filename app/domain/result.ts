/** What a service gives back. A refusal is an expected answer that the screen puts into words. */
export type Result<Value, Refusal extends { kind: string }> =
  { ok: true; value: Value } | { ok: false; refusal: Refusal };

export function accept<Value>(value: Value) {
  return { ok: true, value } as const;
}

export function refuse<const Refusal extends { kind: string }>(refusal: Refusal) {
  return { ok: false, refusal } as const;
}
