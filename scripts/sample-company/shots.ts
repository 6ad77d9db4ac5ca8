import type { MarkupColor, MarkupShape } from '@/domain/records/markup';
import type { Photo, PhotoCategory } from '@/domain/records/photo';
import type { Area, JobId } from './jobs';
import { chippedDoor, groutGap, rangeWall, sinkWall } from './scenes/kitchen';
import { roof } from './scenes/roof';
import { garage } from './scenes/room';
import { photograph } from './scenes/shapes';
import { bedroom } from './scenes/waterDamage';
import type { Timeline, Words } from './timeline';

type Shot = [
  id: string,
  JobId,
  workday: number,
  time: string,
  PhotoCategory,
  Area,
  svg: string,
  note?: Words,
];

// prettier-ignore
export const SHOTS: Shot[] = [
  ['sink-before', 'kitchen', 0, '07:14', 'before', 'sink', photograph(sinkWall('old')),
    ['Original oak cabinets and laminate counter.', 'Gabinetes de roble y cubierta laminada originales.']],
  ['range-before', 'kitchen', 0, '07:16', 'before', 'range', photograph(rangeWall('old')),
    ['Old range, hood and refrigerator.', 'Estufa, campana y refrigerador anteriores.']],
  ['range-opened', 'kitchen', 1, '09:05', 'progress', 'range', photograph(rangeWall('opened'))],
  ['rot', 'kitchen', 1, '10:42', 'damage', 'sink', photograph(sinkWall('opened')),
    ['Dark, soft wood below the window.', 'Madera oscura y blanda bajo la ventana.']],
  ['rot-close', 'kitchen', 1, '10:44', 'damage', 'sink', photograph(sinkWall('opened'), [240, 320, 320, 240]),
    ['A screwdriver sinks an inch into the bottom plate.', 'El destornillador entra una pulgada en la solera.']],
  ['sink-insulated', 'kitchen', 3, '14:20', 'progress', 'sink', photograph(sinkWall('insulated')),
    ['New studs, subfloor and water lines.', 'Postes, contrapiso y tuberías nuevos.']],
  ['range-insulated', 'kitchen', 3, '14:26', 'progress', 'range', photograph(rangeWall('insulated')),
    ['Wiring and insulation before drywall.', 'Cableado y aislamiento antes del panel de yeso.']],
  ['sink-drywall', 'kitchen', 4, '15:02', 'progress', 'sink', photograph(sinkWall('drywall')),
    ['First coat on the seams.', 'Primera mano en las juntas.']],
  ['sink-cabinets', 'kitchen', 6, '16:31', 'progress', 'sink', photograph(sinkWall('cabinets')),
    ['Cabinets in, with the opening for the dishwasher.', 'Gabinetes puestos, con el hueco del lavavajillas.']],
  ['range-cabinets', 'kitchen', 6, '16:34', 'progress', 'range', photograph(rangeWall('cabinets'))],
  ['faucet', 'kitchen', 9, '10:18', 'progress', 'sink', photograph(sinkWall('new'), [280, 110, 240, 320]),
    ['Faucet in and running.', 'Llave instalada y con agua.']],
  ['outlet', 'kitchen', 9, '13:55', 'punch', 'sink', photograph(sinkWall('new'), [130, 230, 200, 150]),
    ['Cover plate on.', 'Tapa colocada.']],
  ['sink-after', 'kitchen', 9, '16:20', 'after', 'sink', photograph(sinkWall('new')),
    ['New cabinets, quartz counter and tile.', 'Gabinetes, cubierta de cuarzo y azulejo nuevos.']],
  ['range-after', 'kitchen', 9, '16:23', 'after', 'range', photograph(rangeWall('new')),
    ['New range, hood and refrigerator in place.', 'Estufa, campana y refrigerador nuevos en su lugar.']],
  ['chip', 'kitchen', 9, '16:35', 'punch', 'sink', photograph(chippedDoor, [80, 330, 240, 180]),
    ['Chip on the edge of a base cabinet door.', 'Despostilladura en el borde de una puerta baja.']],
  ['grout', 'kitchen', 9, '16:38', 'punch', 'range', photograph(groutGap, [380, 240, 200, 150]),
    ['Grout missing along two tiles.', 'Falta boquilla en dos azulejos.']],
  ['chip-for-shop', 'kitchen', 9, '16:41', 'other', 'sink', photograph(chippedDoor, [130, 370, 90, 120]),
    ['For the cabinet shop: it came out of the box this way.', 'Para la carpintería: así salió de la caja.']],
  ['front-before', 'roof', 5, '07:05', 'before', 'front', photograph(roof('worn', 'front'))],
  ['back-before', 'roof', 5, '07:12', 'before', 'back', photograph(roof('worn', 'back'))],
  ['hail', 'roof', 5, '07:40', 'damage', 'front', photograph(roof('worn', 'front'), [340, 70, 320, 240]),
    ['Dents and missing tabs below the chimney.', 'Golpes y tejas faltantes bajo la chimenea.']],
  ['front-deck', 'roof', 6, '11:10', 'progress', 'front', photograph(roof('deck', 'front')),
    ['Deck after tear-off.', 'Tablero ya sin tejas.']],
  ['front-half', 'roof', 7, '10:25', 'progress', 'front', photograph(roof('half', 'front'))],
  ['front-after', 'roof', 8, '13:48', 'after', 'front', photograph(roof('new', 'front')),
    ['Charcoal architectural shingles.', 'Tejas arquitectónicas color carbón.']],
  ['back-half', 'roof', 9, '14:30', 'progress', 'back', photograph(roof('half', 'back'))],
  ['bedroom-before', 'water', 3, '08:12', 'before', 'bedroom', photograph(bedroom('soaked')),
    ['As found: wet ceiling, wall and floor.', 'Así lo encontramos: techo, pared y piso mojados.']],
  ['stain', 'water', 3, '08:15', 'damage', 'bedroom', photograph(bedroom('soaked'), [70, 280, 400, 300]),
    ['The stain reaches 30 inches up the wall.', 'La mancha sube 30 pulgadas por la pared.']],
  ['drying', 'water', 4, '14:50', 'progress', 'bedroom', photograph(bedroom('drying')),
    ['Fans and dehumidifier running.', 'Ventiladores y deshumidificador encendidos.']],
  ['patched', 'water', 9, '11:15', 'progress', 'bedroom', photograph(bedroom('patched'))],
  ['garage-before', 'garage', 0, '07:45', 'before', 'north', photograph(garage('framed'))],
  ['garage-after', 'garage', 2, '15:05', 'after', 'north', photograph(garage('taped'))],
];

const drawn = (
  type: 'arrow' | 'rectangle',
  colour: MarkupColor,
  x: number,
  y: number,
  toX: number,
  toY: number,
): MarkupShape => ({
  type,
  colour,
  points: [
    { x, y },
    { x: toX, y: toY },
  ],
});

/** What sets some shots apart, by id. */
export function particulars({ say }: Timeline): Record<string, Partial<Photo>> {
  const label = (words: Words, colour: MarkupColor, x: number, y: number): MarkupShape => ({
    type: 'text',
    colour,
    points: [{ x, y }],
    text: say(words),
  });
  return {
    rot: {
      favorite: true,
      markup: [drawn('rectangle', 'red', 0.33, 0.62, 0.67, 0.9), label(['Rot', 'Podrido'], 'red', 0.5, 0.56)],
    },
    'rot-close': { markup: [drawn('arrow', 'yellow', 0.15, 0.25, 0.38, 0.6)] },
    chip: {
      markup: [
        drawn('arrow', 'yellow', 0.68, 0.36, 0.44, 0.52),
        label(['Chip', 'Golpe'], 'yellow', 0.74, 0.31),
      ],
    },
    grout: { markup: [drawn('rectangle', 'red', 0.33, 0.45, 0.65, 0.65)] },
    stain: {
      markup: [drawn('arrow', 'blue', 0.8, 0.64, 0.8, 0.28), label(['30 in', '30 pulg.'], 'blue', 0.8, 0.2)],
    },
    faucet: { lat: null, lng: null, accuracyM: null, filedBy: 'lastUsed' },
    'chip-for-shop': { isPrivate: true },
    'sink-after': { favorite: true },
    'range-after': { favorite: true },
    'front-after': { favorite: true },
  };
}
