import type { sifter as english } from '../en/sifter';

export const sifter: typeof english = {};
