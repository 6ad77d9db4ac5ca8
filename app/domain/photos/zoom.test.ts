import { WHOLE_PICTURE, zoomed } from './zoom';

const frame = { width: 400, height: 800 };
const picture = { width: 4000, height: 3000 };

test('the spot between the fingers stays under them', () => {
  expect(zoomed(WHOLE_PICTURE, { factor: 4, around: { x: 300, y: 450 } }, frame, picture)).toEqual({
    scale: 4,
    x: -300,
    y: -150,
  });
});

test("a drag stops at the picture's edge, and pinching in ends at the whole picture", () => {
  const dragged = zoomed(WHOLE_PICTURE, { factor: 4, drag: { x: 5000, y: 5000 } }, frame, picture);
  expect(dragged).toEqual({ scale: 4, x: 600, y: 200 });
  expect(zoomed(dragged, { factor: 0.1 }, frame, picture)).toEqual(WHOLE_PICTURE);
});
