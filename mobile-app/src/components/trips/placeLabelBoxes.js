import { widthInLetters } from '../../theme';

const LETTER_WIDTH = 7;
const PLACE = { height: 28, padding: 38, clearance: 11 };
const TOWN = { height: 18, padding: 8, clearance: 8 };
const SCALE = { width: 110, height: 30 };

const holds = (box, { x, y }) =>
  x > box.left - 4 && x < box.left + box.width + 4 && y > box.top - 4 && y < box.top + box.height + 4;
const overlap = (a, b) =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;

function boxesAround({ x, y }, width, { height, clearance }) {
  const beside = [x + clearance, x - clearance - width].map((left) => ({ left, top: y - height / 2, width, height }));
  const aboveAndBelow = [y - clearance - height, y + clearance].flatMap((top) =>
    [x - width / 2, x, x - width].map((left) => ({ left, top, width, height })),
  );
  return [...beside, ...aboveAndBelow];
}

/** Puts each named place's label where it hides the fewest `positions`. One that fits nowhere is left out. */
export function placeLabelBoxes(places, { positions, pixelOf }, frame) {
  const pixels = positions.map(pixelOf);
  const isInside = ({ left, top, width, height }) =>
    left >= 0 && top >= 0 && left + width <= frame.width && top + height <= frame.height;
  const scaleBox = { ...SCALE, left: frame.width - SCALE.width, top: frame.height - SCALE.height };
  const labels = [];
  for (const place of places.filter(({ name }) => name)) {
    const shape = place.isTown ? TOWN : PLACE;
    const width = Math.min(shape.padding + LETTER_WIDTH * widthInLetters(place.name), frame.width / 2);
    const [best] = boxesAround(pixelOf(place), width, shape)
      .filter((box) => isInside(box) && !overlap(scaleBox, box) && !labels.some((label) => overlap(label.box, box)))
      .map((box) => ({ place, box, hidden: pixels.filter((pixel) => holds(box, pixel)).length }))
      .sort((a, b) => a.hidden - b.hidden);
    if (best) labels.push(best);
  }
  return labels;
}
