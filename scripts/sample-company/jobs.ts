import { aJob, SITE } from '@test/records';
import type { Job } from '@/domain/records/job';
import { scatter } from './scatter';
import type { Timeline } from './timeline';

const PINS = {
  kitchen: SITE,
  roof: { lat: 35.15872, lng: -97.49614 },
  water: { lat: 35.09418, lng: -97.58833 },
  garage: { lat: 35.17205, lng: -97.57046 },
};
export type JobId = keyof typeof PINS;

export const AREAS = {
  sink: ['Sink wall', 'Pared del fregadero'],
  range: ['Range wall', 'Pared de la estufa'],
  front: ['Front slope', 'Vertiente delantera'],
  back: ['Back slope', 'Vertiente trasera'],
  bedroom: ['Guest bedroom', 'Cuarto de visitas'],
  north: ['North wall', 'Pared norte'],
} as const;
export type Area = keyof typeof AREAS;

/** A reading within a few meters of the job's pin, as a phone would give. */
export function fixNear(jobId: JobId, seed: number) {
  const drifted = (degrees: number) => Number((degrees + (scatter(seed + degrees) - 0.5) / 5000).toFixed(6));
  return {
    lat: drifted(PINS[jobId].lat),
    lng: drifted(PINS[jobId].lng),
    accuracyM: 4 + Math.round(9 * scatter(seed)),
  };
}

export function sampleJobs({ say, setUpAt }: Timeline): Job[] {
  const job = (id: JobId, fields: Partial<Job>) =>
    aJob({ id, ...PINS[id], createdAt: setUpAt, updatedAt: setUpAt, lastActivityAt: setUpAt, ...fields });
  return [
    job('kitchen', {
      name: say(['Whitlock kitchen', 'Cocina Whitlock']),
      clientName: 'Maren Whitlock',
      address: '418 Pecan Hollow Road',
      referenceLines: [say(['Permit B-20417', 'Permiso B-20417']), say(['PO 7731', 'Orden de compra 7731'])],
    }),
    job('roof', {
      name: say(['Sumac Ridge roof', 'Techo de Sumac Ridge']),
      clientName: 'Daniel Okafor',
      address: '92 Sumac Ridge Drive',
      referenceLines: [say(['Claim HL-558214', 'Reclamo HL-558214'])],
    }),
    job('water', {
      name: say(['Bellamy water damage', 'Daño por agua, casa Bellamy']),
      clientName: 'Ruth Bellamy',
      address: '1506 Larkspur Court',
      radiusM: 100,
    }),
    job('garage', {
      name: say(['Tran garage drywall', 'Panel de yeso, garaje Tran']),
      clientName: 'Kim Tran',
      address: '27 Windmill Lane',
      status: 'archived',
    }),
  ];
}
