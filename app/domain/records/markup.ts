export const MARKUP_TOOLS = ['pen', 'arrow', 'rectangle', 'text'] as const;
export const MARKUP_COLORS = ['red', 'yellow', 'blue'] as const;

export interface MarkupShape {
  type: (typeof MARKUP_TOOLS)[number];
  /** Fractions of the upright picture's width and height. */
  points: { x: number; y: number }[];
  colour: (typeof MARKUP_COLORS)[number];
  text?: string;
}
