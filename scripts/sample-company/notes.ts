import { aNote } from '@test/records';
import type { ChangeOrder, NoteKind, PunchItem } from '@/domain/records/jobNotes';
import { AREAS, type Area, type JobId } from './jobs';
import type { Timeline } from './timeline';

// prettier-ignore
const NOTES: [JobId, workday: number, NoteKind, Area | null, english: string, spanish: string][] = [
  ['kitchen', 0, 'work', null, 'Covered the hall floor, hung dust barriers and took out the appliances and cabinets.',
    'Cubrimos el piso del pasillo, pusimos barreras contra el polvo y sacamos los aparatos y los gabinetes.'],
  ['kitchen', 1, 'work', 'sink', 'Opened the wall to the studs and found rot below the window.',
    'Abrimos la pared hasta los postes y encontramos madera podrida bajo la ventana.'],
  ['kitchen', 1, 'reading', 'sink', 'Moisture meter read 28% at the bottom plate and 11% three feet away.',
    'El medidor de humedad marcó 28% en la solera y 11% a un metro.'],
  ['kitchen', 2, 'work', 'sink', 'Replaced two studs, the bottom plate and a 4 by 4 ft piece of subfloor.',
    'Cambiamos dos postes, la solera y un tramo de contrapiso de 4 por 4 pies.'],
  ['kitchen', 3, 'work', null, 'Ran new water lines and two counter circuits, then insulated both walls.',
    'Instalamos tuberías de agua y dos circuitos nuevos, y aislamos las dos paredes.'],
  ['kitchen', 4, 'delay', null, 'Waited until 10:30 for the rough-in inspection before closing the walls.',
    'Esperamos la inspección hasta las 10:30 antes de cerrar las paredes.'],
  ['kitchen', 4, 'work', null, 'Hung and taped the drywall.', 'Colocamos y encintamos el panel de yeso.'],
  ['kitchen', 5, 'delivery', null, '16 cabinet boxes, stored in the garage.', '16 gabinetes, guardados en el garaje.'],
  ['kitchen', 6, 'work', null, 'Painted the walls and set the upper and base cabinets.',
    'Pintamos las paredes y colocamos los gabinetes altos y bajos.'],
  ['kitchen', 7, 'work', null, 'Laid the oak floor.', 'Instalamos el piso de roble.'],
  ['kitchen', 8, 'work', null, 'Set the quartz counters and tiled the backsplash.',
    'Colocamos las cubiertas de cuarzo y el azulejo de la pared.'],
  ['kitchen', 9, 'work', 'sink', 'Grouted the backsplash and hooked up the faucet and dishwasher.',
    'Emboquillamos el azulejo y conectamos la llave y el lavavajillas.'],
  ['kitchen', 9, 'work', 'range', 'Hung the hood and set the range and refrigerator.',
    'Colgamos la campana y colocamos la estufa y el refrigerador.'],
  ['kitchen', 9, 'delivery', null, 'Range, hood and refrigerator from Redbud Appliance.',
    'Estufa, campana y refrigerador de Redbud Appliance.'],
  ['kitchen', 9, 'delay', null, 'The appliance truck came two hours late.',
    'El camión de los aparatos llegó dos horas tarde.'],
  ['kitchen', 9, 'weather', null, 'Light rain until 10, then dry.', 'Llovizna hasta las 10; después, seco.'],
  ['kitchen', 9, 'reading', 'sink', 'Moisture meter read 9% at the floor under the sink.',
    'El medidor de humedad marcó 9% en el piso bajo el fregadero.'],
  ['kitchen', 9, 'next', null, 'Seal the grout, finish the touch-ups and clean up.',
    'Sellar la boquilla, terminar los retoques y limpiar.'],
  ['kitchen', 9, 'need', null, 'Please pick a time for the walk-through.',
    'Por favor, elija una hora para el recorrido final.'],
  ['kitchen', 9, 'private', null, 'Ask the cabinet shop for a credit on the chipped door.',
    'Pedir a la carpintería un descuento por la puerta despostillada.'],
  ['roof', 6, 'work', 'front', 'Tore off the old shingles and renailed the deck.',
    'Quitamos las tejas viejas y volvimos a clavar el tablero.'],
  ['roof', 7, 'weather', null, 'Gusts to 25 mph after lunch.', 'Ráfagas de 25 mph por la tarde.'],
  ['roof', 9, 'work', 'back', 'Laid underlayment and shingled the lower half.',
    'Pusimos la membrana y las tejas de la mitad inferior.'],
  ['roof', 9, 'next', null, 'Finish the back slope and cap the ridge.', 'Terminar la vertiente trasera y la cumbrera.'],
  ['water', 4, 'work', 'bedroom', 'Cut out the wet drywall and set two fans and a dehumidifier.',
    'Cortamos el panel mojado y pusimos dos ventiladores y un deshumidificador.'],
  ['water', 7, 'reading', 'bedroom', 'Studs read 12%, down from 31%.', 'Los postes marcan 12%; antes, 31%.'],
  ['water', 9, 'need', null, 'Please choose the wall color.', 'Por favor, elija el color de la pared.'],
  ['garage', 2, 'work', 'north', 'Taped, sanded and swept out.', 'Encintamos, lijamos y barrimos.'],
];

// prettier-ignore
const PUNCH_ITEMS: [JobId, added: number, done: number | null, photoId: string | null, english: string, spanish: string][] = [
  ['kitchen', 7, 8, null, 'Adjust the drawer that rubs beside the range', 'Ajustar el cajón que roza junto a la estufa'],
  ['kitchen', 8, 9, 'outlet', 'Put cover plates on the counter outlets', 'Poner las tapas de los tomacorrientes'],
  ['kitchen', 9, null, 'chip', 'Replace the chipped cabinet door', 'Cambiar la puerta despostillada del gabinete'],
  ['kitchen', 9, null, 'grout', 'Fill the grout gap right of the range', 'Rellenar la junta a la derecha de la estufa'],
  ['kitchen', 9, null, null, 'Touch up the paint above the window', 'Retocar la pintura sobre la ventana'],
  ['roof', 8, null, null, 'Sweep the lawn for nails', 'Recoger los clavos del jardín'],
];

export function sampleNotes({ at, day, say }: Timeline) {
  const rotRepair: ChangeOrder = {
    id: 'rot-repair',
    jobId: 'kitchen',
    number: 1,
    date: day(1),
    scopeChange: say([
      'Replace two studs, the bottom plate and a 4 by 4 ft piece of subfloor under the sink.',
      'Cambiar dos postes, la solera y un tramo de contrapiso de 4 por 4 pies bajo el fregadero.',
    ]),
    reason: say([
      'The wood behind the old cabinets is rotted and will not hold the new ones.',
      'La madera detrás de los gabinetes viejos está podrida y no sostendrá los nuevos.',
    ]),
    addedCostCents: 118_000,
    addedDays: 1,
    photoIds: ['rot', 'rot-close'],
    createdAt: at(1, '14:10'),
  };
  return {
    dailyNote: NOTES.map(([jobId, workday, kind, area, ...words], index) =>
      aNote({
        id: `note-${index}`,
        jobId,
        date: day(workday),
        kind,
        area: area && say(AREAS[area]),
        text: say(words),
        createdAt: at(workday, `15:${10 + index}`),
      }),
    ),
    punchItem: PUNCH_ITEMS.map(([jobId, added, done, photoId, ...words], index): PunchItem => ({
      id: `punch-${index}`,
      jobId,
      text: say(words),
      photoId,
      done: done !== null,
      doneAt: done === null ? null : at(done, '14:00'),
      createdAt: at(added, `16:${45 + index}`),
    })),
    changeOrder: [rotRepair],
  };
}
