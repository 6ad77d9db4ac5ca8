/** Decimal hours are carried as whole hundredths, so that they add up exactly. */
export function hundredthsOf(minutes: number): number {
  return Math.round((minutes * 100) / 60);
}

/** Two decimals and a point, in every language. */
export function hundredthsText(hundredths: number): string {
  return (hundredths / 100).toFixed(2);
}

export function hoursText(minutes: number): string {
  return hundredthsText(hundredthsOf(minutes));
}

/**
 * Rounds a column row by row, from minutes to hundredths. It rounds the running total and gives the
 * differences, so three rows of 20 minutes make 0.33, 0.34 and 0.33.
 */
export function createRunningRounder(): (minutes: number) => number {
  let total = 0;
  return (minutes) => {
    total += minutes;
    return hundredthsOf(total) - hundredthsOf(total - minutes);
  };
}
