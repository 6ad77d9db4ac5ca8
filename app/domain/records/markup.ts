export const MARKUP_TOOLS = ['pen', 'arrow', 'rectangle', 'text'] as const;
export const MARKUP_COLORS = ['red', 'yellow', 'blue'] as const;

export type MarkupTool = (typeof MARKUP_TOOLS)[number];
export type MarkupColor = (typeof MARKUP_COLORS)[number];

export interface MarkupPoint {
  x: number;
  y: number;
}

export interface MarkupShape {
  type: MarkupTool;
  /** Fractions of the upright picture's width and height. An arrow points at its last; text is centered on its one. */
  points: MarkupPoint[];
  colour: MarkupColor;
  text?: string;
}
