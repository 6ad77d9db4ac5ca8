import {
  BARE_BOARD,
  bucket,
  drywall,
  outlet,
  room,
  stepladder,
  studs,
  SUBFLOOR,
  windowAt,
  wiring,
} from './room';
import { blot, box, courses, disc, group, line, repeat, shape } from './shapes';

type Stage = 'old' | 'opened' | 'insulated' | 'drywall' | 'cabinets' | 'new';

const OLD = {
  wall: '#D9C892',
  floor: '#B5A98C',
  upper: '#9C6531',
  lower: '#935D2B',
  top: '#C9A66B',
  pull: '#4A3520',
  appliance: '#E8E0C8',
};
const NEW = {
  wall: '#ECEAE4',
  floor: '#B98B5A',
  upper: '#FBFBF8',
  lower: '#2F4A63',
  top: '#F7F6F3',
  pull: '#C9A24B',
  appliance: 'url(#steel)',
};
type Finish = typeof OLD;

const doors = (x: number, y: number, count: number, height: number, color: string, pull: string) =>
  repeat(count, (door) => {
    const left = x + door * 55;
    return group(
      box(left, y, 55, height, color),
      box(left + 9, y + 9, 37, height - 18, '#0001'),
      line(`M${left} ${y}h55v${height}h-55zM${left + 9} ${y + height - 9}V${y + 9}h37`, '#0004'),
      line(
        height < 40
          ? `M${left + 19} ${y + height / 2}h17`
          : `M${left + (door % 2 ? 5 : 50)} ${y < 300 ? y + height - 30 : y + 12}v18`,
        pull,
        2.5,
      ),
    );
  });

const uppers = (x: number, count: number, { upper, pull }: Finish) =>
  doors(x, 96, count, 160, upper, pull) +
  box(x - 3, 88, count * 55 + 6, 8, upper) +
  box(x, 256, count * 55, 26, 'url(#shade)');

const lowers = (x: number, count: number, { lower, pull, top }: Finish, topped: boolean) =>
  group(
    box(x, 486, count * 55, 14, '#26221E'),
    box(x, 500, count * 55, 22, 'url(#shade)'),
    doors(x, 352, count, 32, lower, pull),
    doors(x, 384, count, 104, lower, pull),
    topped &&
      box(x - 3, 338, count * 55 + 6, 14, top, 2) +
        line(`M${x} 343h${count * 55}`, '#0002') +
        box(x, 352, count * 55, 8, 'url(#shade)'),
  );

const plumbing = group(
  line('M368 480V395', '#C8402F', 5),
  line('M440 480V395', '#2F6BC8', 5),
  line('M418 480V420q0 -14 -16 -14', '#F4F4F0', 11),
  disc(368, 392, 6, '#C9A24B'),
  disc(440, 392, 6, '#C9A24B'),
);

const rot = group(
  blot(400, 505, 135, 30, '#3A281577', '#2A1A0C66'),
  blot(400, 445, 105, 55, '#2A1C1099'),
  blot(390, 470, 70, 28, '#15100BBB'),
  line('M334 425v40m4 -25v30M398 415v50m5 -30v38M345 472h95', '#0C0906', 1.5),
);

/** The walls and floor at each stage, with whatever is fitted once there are cabinets. */
function kitchen(
  stage: Stage,
  fittings: (finish: Finish, complete: boolean) => string,
  opening = '',
): string {
  if (stage === 'opened') return group(room(OLD.wall, SUBFLOOR), studs(60), opening, bucket(620, '#E8772B'));
  if (stage === 'insulated')
    return group(room(OLD.wall, SUBFLOOR), studs(60, true), wiring, opening, stepladder(590));
  if (stage === 'drywall')
    return group(room(BARE_BOARD, SUBFLOOR), drywall(true), opening, stepladder(110), bucket(250, '#F4F4F0'));
  const finish = stage === 'old' ? OLD : NEW;
  return group(
    room(finish.wall, stage === 'cabinets' ? SUBFLOOR : finish.floor),
    stage === 'new' &&
      courses([70, 200, 660, 140], 30, 12, '#DCE8E6', 0.07) +
        repeat(3, (light) => disc(220 + light * 180, 30, 22, '#FFFBE0', 0.28)),
    outlet(215, 300),
    outlet(520, 300),
    opening,
    fittings(finish, stage !== 'cabinets'),
  );
}

const sinkFittings = (finish: Finish, complete: boolean) =>
  group(
    uppers(70, 4, finish),
    uppers(510, 4, finish),
    lowers(70, 8, finish, complete),
    lowers(620, 2, finish, complete),
    complete &&
      group(
        box(508, 338, 114, 14, finish.top),
        box(510, 352, 110, 146, finish.appliance),
        box(510, 352, 110, 18, '#2B2F33'),
        line('M524 384h82', '#70777D', 5),
        box(340, 336, 120, 7, '#8D959B', 3),
        line(
          finish === OLD
            ? 'M400 336v-18l30 -8v7M380 336v-9M420 336v-9'
            : 'M400 336v-56a17 17 0 0 1 34 0v14M400 324l-16 -8',
          finish === OLD ? '#8D959B' : finish.pull,
          5,
        ),
      ),
  );

const rangeFittings = (finish: Finish, complete: boolean) =>
  group(
    uppers(70, 4, finish),
    uppers(420, 3, finish),
    lowers(70, 4, finish, complete),
    lowers(420, 3, finish, complete),
    complete &&
      group(
        shape(
          finish === OLD ? 'M292 96h126v110l6 24H286l6 -24z' : 'M335 60h40v120l43 38v12H292v-12l43 -38z',
          finish.appliance,
        ),
        box(292, 230, 126, 20, 'url(#shade)'),
        box(293, 338, 124, 162, finish.appliance, 3),
        box(307, 392, 96, 66, '#1E2226', 5),
        line('M302 335h44m18 0h44', '#1E2226', 5),
        line('M305 376h100M305 478h100', '#70777D', 4),
        repeat(5, (knob) => disc(311 + knob * 22, 354, 5, '#2B2F33')),
        box(592, 508, 138, 22, 'url(#shade)'),
        box(592, 150, 138, 360, finish.appliance, 6),
        line(finish === OLD ? 'M593 270h136' : 'M593 390h136M661 151V390', '#0006', 2),
        line(finish === OLD ? 'M606 205v50m0 30v80' : 'M651 240v110m20 0v-110M615 410h92', '#70777D', 5),
      ),
  );

export const sinkWall = (stage: Stage) =>
  group(
    kitchen(stage, sinkFittings, windowAt(325)),
    stage === 'opened' && rot,
    stage === 'insulated' && shape('M268 480H532L556 548H244Z', '#EBD3A4'),
    (stage === 'opened' || stage === 'insulated') && plumbing,
  );

export const rangeWall = (stage: Stage) => kitchen(stage, rangeFittings);

export const chippedDoor = sinkWall('new') + blot(176, 428, 5, 8, '#D8C39A', '#16232F');
export const groutGap = rangeWall('new') + line('M455 320h45v12', '#3A3F42', 1.8);
