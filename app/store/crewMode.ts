import { createPersistedStore } from './createPersistedStore';

/** While on, only Time Clock and Camera exist, and neither shows a rate, an edit or a delete. */
export const useCrewMode = createPersistedStore('crewMode', { on: false });
