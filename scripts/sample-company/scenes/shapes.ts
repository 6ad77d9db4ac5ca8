import { scatter } from '../scatter';

export const box = (x: number, y: number, width: number, height: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const disc = (x: number, y: number, radius: number, fill: string, squash = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radius * squash}" fill="${fill}"/>`;

export const shape = (path: string, fill: string) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path: string, color: string, width = 1) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const group = (...parts: (string | false)[]) => parts.filter(Boolean).join('');

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export function within(outline: string, ...parts: (string | false)[]): string {
  const id = outline.replace(/\W/g, '_');
  return `<clipPath id="${id}"><path d="${outline}"/></clipPath><g clip-path="url(#${id})">${group(...parts)}</g>`;
}

/** A ragged patch: a stain, a bush or a cloud. */
export function blot(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  rim = 'none',
): string {
  const outline = `M${repeat(72, (step) => {
    const angle = (step * Math.PI) / 36;
    const reach =
      0.85 + 0.09 * Math.sin(3 * angle + x) + 0.06 * Math.sin(7 * angle + width) + 0.04 * scatter(step + y);
    return `${x + width * reach * Math.cos(angle)} ${y + height * reach * Math.sin(angle)} `;
  })}Z`;
  return shape(outline, fill) + line(outline, rim, 1.5);
}

export type Frame = [x: number, y: number, width: number, height: number];

/** Staggered rows that vary in shade: tile, shingles, brick or plywood. */
export function courses(
  [x, y, width, height]: Frame,
  length: number,
  rise: number,
  color: string,
  variety: number,
): string {
  const piece = (column: number, row: number) => {
    const outline = `M${x + (column - (row % 2) / 2) * length} ${y + row * rise}h${length}v${rise}h${-length}z`;
    return (
      shape(outline, `rgba(0,0,0,${(variety * scatter(row * 41 + column)).toFixed(3)})`) +
      line(outline, '#0002', 0.8)
    );
  };
  return within(
    `M${x} ${y}h${width}v${height}h${-width}z`,
    box(x, y, width, height, color),
    repeat(height / rise + 1, (row) => repeat(width / length + 2, (column) => piece(column, row))),
  );
}

const gradient = (kind: 'linear' | 'radial', id: string, ...colors: string[]) =>
  `<${kind}Gradient id="${id}" ${kind === 'linear' ? 'x2="0" y2="1"' : 'r="0.75"'}>${repeat(
    colors.length,
    (index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${colors[index]}"/>`,
  )}</${kind}Gradient>`;

/** Scenes are drawn 800 by 600. A smaller frame is a close-up. */
export function photograph(scene: string, frame: Frame = [0, 0, 800, 600]): string {
  const scale = 1600 / Math.max(frame[2], frame[3]);
  return group(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${frame[2] * scale}" height="${frame[3] * scale}" viewBox="${frame.join(' ')}">`,
    gradient('linear', 'sky', '#5B9BD8', '#DCECF7'),
    gradient('linear', 'steel', '#DDE1E4', '#A9B0B6', '#C6CBCF'),
    gradient('linear', 'shade', '#0004', '#0000'),
    gradient('radial', 'lens', '#FFF1', '#0000', '#0004'),
    scene,
    box(...frame, 'url(#lens)'),
    '</svg>',
  );
}
