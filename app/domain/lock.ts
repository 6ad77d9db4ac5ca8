/** Lets asynchronous work take turns, in the order asked. */
export function createLock() {
  const waiting: (() => void)[] = [];
  let held = false;

  async function acquire(): Promise<void> {
    if (held) await new Promise<void>((resolve) => waiting.push(resolve));
    held = true;
  }

  function release(): void {
    const next = waiting.shift();
    if (next) next();
    else held = false;
  }

  async function run<Value>(work: () => Promise<Value>): Promise<Value> {
    await acquire();
    try {
      return await work();
    } finally {
      release();
    }
  }

  return { acquire, release, run };
}
