export const markup = {
  title: 'Markup',
  picture_one: 'Photo with {{count, count}} mark',
  picture_other: 'Photo with {{count, count}} marks',
  redo: 'Redo',
  tools: 'Tool',
  tool: { pen: 'Pen', arrow: 'Arrow', rectangle: 'Rectangle', text: 'Text' },
  hint: {
    pen: 'Draw with your finger',
    arrow: 'Drag toward the spot',
    rectangle: 'Drag from corner to corner',
    text: 'Tap where the text goes',
  },
  colors: 'Color',
  color: { red: 'Red', yellow: 'Yellow', blue: 'Blue' },
  label: {
    title: 'Add text',
    field: 'Text on the photo',
    hint: 'It shows wherever this photo does, reports included.',
    add: 'Add',
  },
};
