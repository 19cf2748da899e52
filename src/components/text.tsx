import { Children, createContext, use, type ReactNode } from 'react';
import {
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from 'react-native';

import { fonts, spacing, typography, useTheme, type Colors } from './theme';

const TONE_COLORS = {
  default: 'text',
  secondary: 'textSecondary',
  accent: 'accent',
  onAccent: 'onAccent',
  highlight: 'highlight',
  warning: 'warning',
  danger: 'danger',
} satisfies Record<string, keyof Colors>;

export type TextTone = keyof typeof TONE_COLORS;
type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  /** Defaults to 'body'. A nested Text inherits variant, tone and weight. */
  variant?: TextVariant;
  tone?: TextTone;
  weight?: keyof typeof fonts;
  align?: 'left' | 'center' | 'right';
  isTabular?: boolean;
}

const FIGURE_VARIANTS: TextVariant[] = ['displayLarge', 'display', 'figure'];
/** Large text grows less than body text, as on the platforms, and so stays in its order of size. */
const MAXIMUM_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.4, amount: 1.6 };
const FIGURE_MAXIMUM_FONT_SCALE = 1.2;
const AVERAGE_GLYPH_WIDTH_EM = 0.56;
const FIGURE_MARGIN = 2 * (spacing.screen + spacing.xl);

const IsNestedContext = createContext(false);

/** Scales font size and line height together; `adjustsFontSizeToFit` keeps the line height. */
function fitFigure(variant: TextVariant, children: ReactNode, availableWidth: number) {
  const { fontSize, lineHeight, letterSpacing } = typography[variant];
  const characterCount = Children.toArray(children)
    .filter((child) => typeof child === 'string')
    .join('').length;
  const scale = Math.min(1, availableWidth / (characterCount * fontSize * AVERAGE_GLYPH_WIDTH_EM));
  return {
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    letterSpacing: letterSpacing * scale,
  };
}

/** Stays on one line and shrinks to fit. */
function FigureText({ variant, style, ...props }: NativeTextProps & { variant: TextVariant }) {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = (width - FIGURE_MARGIN) / Math.min(fontScale, FIGURE_MAXIMUM_FONT_SCALE);
  return (
    <NativeText
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={FIGURE_MAXIMUM_FONT_SCALE}
      {...props}
      style={[typography[variant], fitFigure(variant, props.children, availableWidth), style]}
    />
  );
}

export function Text({ variant, tone, weight, align, isTabular, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const isNested = use(IsNestedContext);
  const ownVariant = variant ?? (isNested ? undefined : 'body');
  const ownTone = tone ?? (isNested ? undefined : 'default');
  const textStyle: NativeTextProps['style'] = [
    ownTone && { color: colors[TONE_COLORS[ownTone]] },
    weight && { fontFamily: fonts[weight] },
    align && { textAlign: align },
    isTabular && { fontVariant: ['tabular-nums'] },
    style,
  ];

  return (
    <IsNestedContext value>
      {variant && !isNested && FIGURE_VARIANTS.includes(variant) ? (
        <FigureText {...props} variant={variant} style={textStyle} />
      ) : (
        <NativeText
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALES[variant ?? 'body'] ?? 2}
          {...props}
          style={[ownVariant && typography[ownVariant], textStyle]}
        />
      )}
    </IsNestedContext>
  );
}
