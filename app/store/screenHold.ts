let hold: { leave?(): void } | undefined;

/**
 * Puts off leaving the screen until the returned function is called. Camera needs it for taps that are
 * still queued, since Android's camera stops when its preview goes off screen.
 */
export function holdScreen(): () => void {
  const own: NonNullable<typeof hold> = (hold = {});
  return () => {
    hold = undefined;
    own.leave?.();
  };
}

export function whenFreeToLeave(leave: () => void): void {
  if (hold) hold.leave = leave;
  else leave();
}
