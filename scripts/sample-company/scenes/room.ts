import { scatter } from '../scatter';
import { blot, box, disc, group, line, repeat, shape, within } from './shapes';

export const SUBFLOOR = '#C2A274';
export const BARE_BOARD = '#CFCFC9';

/** A room seen square on. Its back wall runs from (70, 60) to (730, 480). */
export const room = (paint: string, floor: string) =>
  group(
    box(0, 0, 800, 600, paint),
    shape('M0 0L70 60V480L0 560ZM800 0L730 60V480L800 560Z', '#0002'),
    shape('M0 0H800L730 60H70Z', '#F1EFEA'),
    box(70, 60, 660, 14, 'url(#shade)'),
    shape('M70 480H730L800 560V600H0V560Z', floor),
    repeat(20, (plank) => {
      const outline = `M${70 + plank * 33} 480h33L${8.5 + plank * 43.5} 600h-43.5z`;
      return shape(outline, `rgba(60,30,0,${(0.14 * scatter(plank)).toFixed(3)})`) + line(outline, '#0001');
    }),
  );

export const baseboard = box(70, 464, 660, 16, '#F7F6F2') + line('M70 464H730M70 480H730', '#0003');

export const outlet = (x: number, y: number) =>
  box(x, y, 14, 22, '#FAFAF7', 2) + line(`M${x + 5} ${y + 5}v3m4 0v-3m0 9v3m-4 0v-3`, '#555');

export const windowAt = (x: number) =>
  group(
    box(x - 8, 122, 166, 166, '#FAFAF7'),
    within(
      `M${x} 130h150v150h-150z`,
      box(x, 130, 150, 150, 'url(#sky)'),
      blot(x + 30, 270, 80, 50, '#6E9A57'),
      blot(x + 135, 255, 55, 75, '#4F7D45'),
    ),
    line(`M${x + 75} 130v150M${x} 205h150`, '#FAFAF7', 5),
    box(x - 14, 284, 178, 7, '#E9E7E0'),
  );

/** Open framing from `top` down to the floor. */
export const studs = (top: number, insulated = false) =>
  within(
    `M70 ${top}H730V480H70z`,
    box(70, 60, 660, 420, insulated ? '#E9A3AC' : '#7A5F3E'),
    repeat(500, (fleck) =>
      disc(70 + 660 * scatter(fleck), 60 + 420 * scatter(-fleck), 9, fleck % 2 ? '#FFF1' : '#0001', 0.4),
    ),
    repeat(11, (stud) => {
      const x = 70 + stud * 64.6;
      return group(
        box(x + 14, 60, 7, 420, '#0004'),
        box(x, 60, 14, 420, '#E2C08A'),
        line(`M${x + 4} 60q5 120 1 210t3 210`, '#B98F5588'),
        disc(x + 8, 100 + 340 * scatter(stud), 2.5, '#96693A', 1.7),
      );
    }),
    box(70, 60, 660, 22, '#D9B57C'),
    box(70, 466, 660, 14, '#D9B57C'),
    line('M70 71H730M70 82H730M70 466H730', '#0003'),
  );

export const wiring = group(
  line('M70 372Q150 382 220 372T400 374T730 370M222 372V335M610 372V335M416 374V150', '#F2CF3B', 3),
  box(213, 312, 18, 26, '#2E6FC4', 2),
  box(601, 312, 18, 26, '#2E6FC4', 2),
  box(407, 130, 18, 26, '#2E6FC4', 2),
);

export const drywall = (taped: boolean) =>
  group(
    line(
      'M78 270H722M335 68V270M594 68V270M206 270V472M465 270V472',
      taped ? '#F8F7F3' : '#777',
      taped ? 22 : 1.2,
    ),
    repeat(9, (stud) =>
      repeat(8, (screw) =>
        disc(142 + stud * 64.6, 88 + screw * 52, taped ? 5 : 1.5, taped ? '#F8F7F3' : '#555', taped ? 2 : 1),
      ),
    ),
  );

export const stepladder = (x: number) =>
  group(
    disc(x + 50, 566, 75, '#0002', 0.14),
    line(
      repeat(5, (rung) => `M${x + 23 - rung * 4.5} ${338 + rung * 46}h${54 + rung * 9}`),
      '#B9BEC3',
      8,
    ),
    line(`M${x} 562l28 -266M${x + 100} 562l-28 -266`, '#E8772B', 9),
    box(x + 18, 286, 64, 14, '#2B2F33', 3),
  );

export const bucket = (x: number, color: string) =>
  group(
    disc(x + 25, 556, 32, '#0002', 0.2),
    shape(`M${x} 498h50l-5 56q-20 7 -40 0z`, color),
    disc(x + 25, 498, 26, '#DDD', 0.22),
    disc(x + 25, 498, 22, '#0005', 0.18),
    line(`M${x} 505q25 42 50 0`, '#666', 1.5),
  );

export const garage = (stage: 'framed' | 'taped') =>
  group(
    room(BARE_BOARD, '#A3A5A4'),
    stage === 'framed' ? studs(60) + wiring : drywall(true) + bucket(560, '#F4F4F0'),
    windowAt(480),
    stepladder(150),
  );
