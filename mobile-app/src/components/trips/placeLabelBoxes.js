export const LABEL_HEIGHT = 28;
const CLEARANCE = 11;
const FRAME_AND_ICON = 38;
const TOWN_PADDING = 10;
const LETTER_WIDTH = 7;

const holds = (box, { x, y }) =>
  x > box.left - 4 && x < box.left + box.width + 4 && y > box.top - 4 && y < box.top + LABEL_HEIGHT + 4;
const overlap = (a, b) =>
  a.left < b.left + b.width && b.left < a.left + a.width && Math.abs(a.top - b.top) < LABEL_HEIGHT;

function boxesAround({ x, y }, width) {
  const lefts = [x + CLEARANCE, x - CLEARANCE - width];
  const beside = lefts.map((left) => ({ left, top: y - LABEL_HEIGHT / 2, width }));
  const aboveAndBelow = [y - CLEARANCE - LABEL_HEIGHT, y + CLEARANCE].flatMap((top) =>
    [x - width / 2, x, x - width].map((left) => ({ left, top, width })),
  );
  return [...beside, ...aboveAndBelow];
}

/** Puts each named place's label where it hides the fewest `positions`. One that fits nowhere is left out. */
export function placeLabelBoxes(places, { positions, pixelOf }, frame) {
  const pixels = positions.map(pixelOf);
  const isInside = ({ left, top, width }) =>
    left >= 0 && top >= 0 && left + width <= frame.width && top + LABEL_HEIGHT <= frame.height;
  const labels = [];
  for (const place of places.filter(({ name }) => name)) {
    const width = Math.min(
      (place.isTown ? TOWN_PADDING : FRAME_AND_ICON) + LETTER_WIDTH * place.name.length,
      frame.width / 2,
    );
    const [best] = boxesAround(pixelOf(place), width)
      .filter((box) => isInside(box) && !labels.some((label) => overlap(label.box, box)))
      .map((box) => ({ place, box, hidden: pixels.filter((pixel) => holds(box, pixel)).length }))
      .sort((a, b) => a.hidden - b.hidden);
    if (best) labels.push(best);
  }
  return labels;
}
