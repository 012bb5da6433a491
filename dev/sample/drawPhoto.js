import jpeg from 'jpeg-js';

const STEEL = [148, 163, 184];
const PIPE = [71, 85, 105];
const WHEEL = [185, 28, 28];
const STRIPES = [
  [250, 204, 21],
  [17, 24, 39],
];

/** `x` and `y` are in units of the image height, measured from its centre. */
function getPixelColor(x, y) {
  const radius = Math.hypot(x, y + 0.08);
  const isSpoke = radius < 0.24 && Math.min(Math.abs(x), Math.abs(y + 0.08)) < 0.02;
  if (Math.abs(radius - 0.24) < 0.03 || isSpoke) return WHEEL;
  if (Math.abs(y + 0.08) < 0.1) return PIPE;
  return y > 0.34 ? STRIPES[Math.floor((x + y + 10) * 7) % 2] : STEEL;
}

/** Draws a valve wheel above hazard tape, as JPEG bytes. */
export function drawPhoto({ width = 480, height = 360 } = {}) {
  const data = Buffer.alloc(width * height * 4);
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      data.set(getPixelColor((column - width / 2) / height, row / height - 0.5), (row * width + column) * 4);
    }
  }
  return jpeg.encode({ data, width, height }, 80).data;
}
