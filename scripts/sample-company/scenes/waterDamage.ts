import { scatter } from '../scatter';
import { BARE_BOARD, baseboard, bucket, drywall, outlet, room, studs, windowAt } from './room';
import { blot, box, disc, group, line, repeat, shape, within } from './shapes';

const stain = (x: number, y: number, width: number, height: number) =>
  repeat(4, (ring) =>
    blot(x + ring * 5, y, width * (1 - ring * 0.22), height * (1 - ring * 0.22), '#9A6B2A38', '#7A4E1A88'),
  );

const soaked = group(
  stain(280, 52, 170, 62),
  line('M215 95q6 120 -2 290M262 105q-7 140 3 270M318 100q5 90 0 170', '#8A5E2444', 11),
  within(
    'M70 60H730V480H70z',
    stain(270, 470, 220, 135),
    repeat(160, (spot) =>
      disc(
        150 + 240 * scatter(spot),
        464 - 60 * scatter(-spot) ** 2,
        0.8 + 2 * scatter(spot * 3),
        '#232A1EAA',
      ),
    ),
  ),
  blot(290, 530, 190, 36, '#B9D3DE77', '#FFF8'),
  bucket(250, '#2E6FC4'),
);

const airMover = (x: number) =>
  group(
    disc(x + 15, 566, 66, '#0003', 0.14),
    box(x, 534, 76, 30, '#1D5FB0', 4),
    disc(x, 520, 45, '#2673CF'),
    disc(x, 520, 30, '#15191D'),
    line(
      repeat(5, (bar) => `M${x - 22} ${504 + bar * 8}h44`),
      '#77818A',
      2,
    ),
    line(`M${x - 18} 478q18 -22 36 0`, '#15191D', 6),
  );

const drying = group(
  studs(330),
  line('M70 330H730', '#F4F4F0', 4),
  shape('M130 8H440L436 58H160Z', '#5A452C'),
  line('M190 10l20 46M270 10l10 46M355 10l3 46', '#D9B57C', 10),
  airMover(170),
  airMover(400),
  box(590, 410, 96, 150, '#C8402F', 10),
  line(
    repeat(6, (vent) => `M606 ${452 + vent * 12}h64`),
    '#5E1A12',
    4,
  ),
  box(606, 422, 64, 16, '#15191D', 3),
  disc(596, 554, 15, '#15191D'),
  disc(680, 554, 15, '#15191D'),
);

const patched = group(
  within('M70 330H730V480H70z', box(70, 330, 660, 150, BARE_BOARD), drywall(true)),
  line('M80 330H720', '#F8F7F3', 20),
  shape('M130 8H440L436 58H160Z', BARE_BOARD),
  line('M130 8H440L436 54H160Z', '#FFF', 10),
  bucket(520, '#F4F4F0'),
);

export const bedroom = (stage: 'soaked' | 'drying' | 'patched') =>
  group(
    room('#C3D0D3', '#9A6F48'),
    baseboard,
    outlet(620, 410),
    windowAt(500),
    { soaked, drying, patched }[stage],
  );
