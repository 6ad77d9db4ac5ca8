import { box, group, line, shape } from './shapes';

/** A roof over an alder leaf and a creek. */
export const logo = group(
  '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">',
  box(0, 0, 100, 100, '#1F4D3A', 18),
  line('M16 46L50 17L84 46', '#F7F3E8', 7),
  shape('M50 34C66 45 64 62 50 66C36 62 34 45 50 34Z', '#A9CF7B'),
  line('M50 46V66', '#1F4D3A', 2),
  line('M20 79q7.5 -7 15 0t15 0t15 0t15 0', '#8CC7E8', 5),
  '</svg>',
);
