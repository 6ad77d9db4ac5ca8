/** A number from 0 to 1 that looks random, and is the same for the same seed. */
export const scatter = (seed: number) => Math.abs(Math.sin(seed * 12.9898 + 1) * 43_758.5453) % 1;
