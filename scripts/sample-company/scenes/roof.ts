import { scatter } from '../scatter';
import { blot, box, courses, disc, group, line, repeat, shape, within, type Frame } from './shapes';

const SLOPE = 'M170 130H630L780 390H20Z';
const from = (top: number): Frame => [20, top, 760, 390 - top];

const worn = group(
  courses(from(130), 36, 13, '#94826F', 0.3),
  repeat(14, (gap) =>
    box(
      128 + 36 * Math.floor(15 * scatter(gap)),
      156 + 13 * Math.floor(17 * scatter(gap + 50)),
      36,
      13,
      '#1F1C1A',
    ),
  ),
  repeat(90, (hit) => disc(40 + 720 * scatter(hit + 7), 135 + 250 * scatter(-hit), 2.4, '#2A2420')),
);
const deck = courses(from(130), 170, 65, '#DDB97F', 0.16);
const underlayment = group(
  courses(from(130), 1600, 52, '#AEB9C2', 0.1),
  repeat(130, (cap) => disc(30 + (cap % 26) * 30, 174 + 52 * Math.floor(cap / 26), 2, '#E8772B')),
);
const shingles = (top: number) => courses(from(top), 30, 13, '#565D66', 0.4);
const bundles = repeat(
  3,
  (bundle) =>
    box(230 + bundle * 85, 205, 70, 20, '#F0EDE4', 3) + box(250 + bundle * 85, 205, 30, 20, '#C8402F'),
);

const SURFACES = { worn, deck, half: underlayment + shingles(260) + bundles, new: shingles(130) };

export const roof = (stage: keyof typeof SURFACES, side: 'front' | 'back') =>
  group(
    side === 'back' ? '<g transform="matrix(-1 0 0 1 800 0)">' : '<g>',
    box(0, 0, 800, 480, 'url(#sky)'),
    repeat(6, (puff) => disc(80 + stage.length * 30 + puff * 24, 62 - 16 * scatter(puff), 40, '#FFFA', 0.4)),
    blot(20, 340, 130, 190, '#4F7D45'),
    blot(790, 350, 120, 160, '#628F50'),
    box(0, 480, 800, 120, '#7BA05B'),
    courses([60, 390, 680, 180], 1400, 14, '#E6DFCE', 0.04),
    repeat(3, (bay) =>
      bay === 1 && side === 'front'
        ? box(360, 424, 80, 146, '#FAFAF7') + box(367, 431, 66, 139, '#8C2F2A') + disc(424, 505, 3, '#C9A24B')
        : box(130 + bay * 220, 430, 100, 84, '#3D5566') +
          line(`M${130 + bay * 220} 430h100v84h-100zm50 0v84m-50 -42h100`, '#FAFAF7', 5),
    ),
    box(60, 396, 680, 36, 'url(#shade)'),
    within(SLOPE, SURFACES[stage], shape('M580 130l34 20v62l-34 -12z', '#0003')),
    courses([520, 84, 60, 116], 20, 8, '#A8553E', 0.25),
    box(514, 76, 72, 10, '#B9B5AC'),
    box(515, 196, 70, 9, '#8D959B'),
    line('M18 393H782M735 396v170', '#FAFAF7', 9),
    repeat(4, (bush) => blot(110 + bush * 175 + (bush > 1 ? 50 : 0), 566, 58, 32, '#3F6B3B')),
    (stage === 'deck' || stage === 'half') &&
      line(
        `M262 596l16 -246M306 596l10 -246${repeat(9, (rung) => `M${277 - rung * 1.7} ${368 + rung * 26}h40`)}`,
        '#8D959B',
        5,
      ),
    '</g>',
  );
