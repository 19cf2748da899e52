import jsQR from 'jsqr';

const PIXELS_PER_MODULE = 4;
const MODULE_PATTERN = /M(\d+) (\d+)h1v1h-1z/g;

/** Reads the drawing from the react-native-svg host elements below `element`. */
export function readQrCode(element) {
  const [background] = element.queryAll((node) => node.type === 'RNSVGRect');
  const [path] = element.queryAll((node) => node.type === 'RNSVGPath');
  return {
    moduleCount: Number(background.props.width),
    backgroundArgb: background.props.fill.payload >>> 0,
    foregroundArgb: path.props.fill.payload >>> 0,
    darkModules: [...path.props.d.matchAll(MODULE_PATTERN)].map(([, x, y]) => [
      Number(x),
      Number(y),
    ]),
  };
}

/** Rasterises the rendered code in its own colours, and decodes it without inverting them. */
export function decodeQrCode(element) {
  const { moduleCount, backgroundArgb, foregroundArgb, darkModules } = readQrCode(element);
  const darkKeys = new Set(darkModules.map(String));
  const size = moduleCount * PIXELS_PER_MODULE;
  const pixels = new Uint8ClampedArray(size * size * 4);

  for (let index = 0; index < size * size; index += 1) {
    const position = [index % size, index / size].map((pixel) =>
      Math.floor(pixel / PIXELS_PER_MODULE),
    );
    const argb = darkKeys.has(String(position)) ? foregroundArgb : backgroundArgb;
    pixels.set([(argb >> 16) & 0xff, (argb >> 8) & 0xff, argb & 0xff, 0xff], index * 4);
  }
  return jsQR(pixels, size, size, { inversionAttempts: 'dontInvert' });
}
