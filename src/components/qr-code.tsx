import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

/** ISO/IEC 18004 requires a light margin of four modules. */
const QUIET_ZONE_MODULE_COUNT = 4;
// Many scanners cannot read an inverted code, so the colours ignore the theme.
const DARK_COLOR = '#000000';
const LIGHT_COLOR = '#FFFFFF';

interface QrCodeProps {
  text: string;
  /** The accessible name. */
  label: string;
  /** Includes the quiet zone. */
  size: number;
}

function buildModulePath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

/** Encodes `text` as UTF-8 at error correction level M. */
export function QrCode({ text, label, size }: QrCodeProps) {
  const { moduleCount, path } = useMemo(() => {
    const code = encode(text, { ecc: 'M', boostEcc: false, border: QUIET_ZONE_MODULE_COUNT });
    return { moduleCount: code.size, path: buildModulePath(code.data) };
  }, [text]);

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} rx={2} fill={LIGHT_COLOR} />
        <Path d={path} fill={DARK_COLOR} />
      </Svg>
    </View>
  );
}
