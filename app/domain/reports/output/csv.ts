import { BYTE_ORDER_MARK, writeCsv, type CsvCell } from '../../csv';
import { hoursOf, type Facts, type ItemFact, type PhotoFact, type Provenance } from '../facts';
import { degreesText } from '../voices/inspector';
import type { Wording } from '../wording';
import { titleOf } from './titles';

type Column<Row> = [heading: string, cell: (row: Row) => CsvCell];

const figure = (value: number | string) => ({ number: String(value) });

/** Columns about a part of a row, left empty where the row has none. */
function about<Row, Part>(partOf: (row: Row) => Part | null, columns: Column<Part>[]): Column<Row>[] {
  return columns.map(([heading, cell]) => [
    heading,
    (row) => {
      const part = partOf(row);
      return part ? cell(part) : '';
    },
  ]);
}

function tableOf<Row>(columns: Column<Row>[], rows: readonly Row[]): CsvCell[][] {
  return [columns.map(([heading]) => heading), ...rows.map((row) => columns.map(([, cell]) => cell(row)))];
}

function photoColumns({ audience, change, template, pairs, photos }: Facts, { say, category }: Wording) {
  const columns: Column<PhotoFact>[] = [
    [say('csv.photo'), ({ number }) => figure(number)],
    [say('csv.date'), ({ day }) => day],
  ];
  if (audience !== 'client') columns.push([say('csv.time'), ({ time }) => time ?? '']);
  if (audience === 'inspector')
    columns.push([say('csv.zone'), ({ provenance }) => provenance?.zoneName ?? '']);
  if (photos.some(({ isFileDate }) => isFileDate))
    columns.push([
      say('csv.dateFrom'),
      ({ isFileDate }) => say(isFileDate ? 'csv.fromFile' : 'csv.fromCapture'),
    ]);
  columns.push(
    [say('csv.area'), ({ area }) => area ?? ''],
    [say('csv.category'), category],
    [say('csv.note'), ({ note }) => note],
  );
  if (template === 'beforeAfter')
    columns.push([
      say('csv.pair'),
      (photo) => figure(pairs.findIndex((pair) => pair.includes(photo)) + 1 || ''),
    ]);
  if (change)
    columns.push([
      say('csv.evidence'),
      (photo) => say(change.evidence.includes(photo) ? 'csv.yes' : 'csv.no'),
    ]);
  if (audience !== 'inspector') return columns;
  return columns.concat(
    about<PhotoFact, Provenance>(
      ({ provenance }) => provenance,
      [
        [
          say('csv.latitude'),
          ({ place }) => (place ? figure(degreesText(place.lat)) : say('csv.notRecorded')),
        ],
        [
          say('csv.longitude'),
          ({ place }) => (place ? figure(degreesText(place.lng)) : say('csv.notRecorded')),
        ],
        [say('csv.accuracy'), ({ place }) => (place?.accuracyM ? figure(Math.ceil(place.accuracyM)) : '')],
        [say('csv.source'), ({ source }) => say(`inspector.source.${source}`)],
        [say('csv.hash'), ({ sha256 }) => sha256 ?? ''],
      ],
    ),
  );
}

function punchTable(facts: Facts, wording: Wording) {
  const { say } = wording;
  type Row = { item: ItemFact | null; photo: PhotoFact | null };
  const itemColumns: Column<ItemFact>[] = [
    [say('csv.item'), ({ number }) => figure(number)],
    [say('csv.description'), ({ text }) => text],
    [say('csv.status'), ({ doneOn }) => say(doneOn ? 'status.done' : 'status.open')],
    [say('csv.listedOn'), ({ listedOn }) => listedOn],
    [say('csv.doneOn'), ({ doneOn }) => doneOn ?? ''],
  ];
  const unattached = facts.photos.filter((photo) => !facts.items.some((item) => item.photo === photo));
  return tableOf<Row>(
    [
      ...about(({ item }: Row) => item, itemColumns),
      ...about(({ photo }: Row) => photo, photoColumns(facts, wording)),
    ],
    [
      ...facts.items.map((item) => ({ item, photo: item.photo })),
      ...unattached.map((photo) => ({ item: null, photo })),
    ],
  );
}

export function csvKindOf({ template, audience }: Pick<Facts, 'template' | 'audience'>) {
  if (template === 'punch') return 'items';
  return template === 'daily' && audience === 'gc' ? 'hours' : 'photos';
}

function mainTable(facts: Facts, wording: Wording): CsvCell[][] {
  const { say } = wording;
  if (csvKindOf(facts) === 'items') return punchTable(facts, wording);
  if (csvKindOf(facts) === 'photos') return tableOf(photoColumns(facts, wording), facts.photos);
  return tableOf(
    [
      [say('csv.name'), ({ name }) => name],
      [say('csv.date'), ({ day }) => day],
      [say('csv.job'), () => facts.job.name],
      [say('csv.workedHours'), (crewDay) => figure(hoursOf([crewDay]))],
    ],
    facts.crewDays,
  );
}

/** The table comes first, so that a spreadsheet finds its headings. Who sent it follows a blank row. */
export function reportCsv(facts: Facts, wording: Wording): string {
  const { say, format } = wording;
  const { company, job, change, range } = facts;
  const table = mainTable(facts, wording);
  const particulars: [string, CsvCell | null | undefined][] = [
    [say('csv.company'), company.name],
    [say('csv.job'), job.name],
    [say('csv.reference'), job.referenceLines.join('; ')],
    [say('csv.report'), `${titleOf(facts, wording)}, ${format.dayRange(range)}`],
    [say('csv.scopeChange'), change?.scopeChange],
    [say('csv.reason'), change?.reason],
    [
      say('csv.addedCost'),
      change?.addedCostCents == null ? null : figure((change.addedCostCents / 100).toFixed(2)),
    ],
    [say('csv.addedDays'), change?.addedDays == null ? null : figure(change.addedDays)],
    [say('csv.disclaimer'), say('disclaimer')],
  ];
  const closing = [[], ...particulars.flatMap(([label, value]) => (value ? [[label, value]] : []))];
  const padded = (row: CsvCell[]) => (table[0] ?? []).map((_, index) => row[index] ?? '');
  return BYTE_ORDER_MARK + writeCsv([...table, ...closing.map(padded)]);
}
