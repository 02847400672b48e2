/** Fonts are named by PostScript name, one family a weight, so that Android and iOS resolve them alike. */
const fontFamilies = {
  latin: {
    regular: 'Nunito-SemiBold',
    bold: 'Nunito-ExtraBold',
    black: 'Nunito-Black',
  },
  devanagari: {
    regular: 'NotoSansDevanagari-Medium',
    bold: 'NotoSansDevanagari-Bold',
    black: 'NotoSansDevanagari-Bold',
  },
} as const;

const textVariants = {
  score: { fontSize: 64, lineHeight: 70, weight: 'black' },
  display: { fontSize: 40, lineHeight: 48, weight: 'black' },
  title: { fontSize: 26, lineHeight: 32, weight: 'black' },
  heading: { fontSize: 19, lineHeight: 28, weight: 'bold' },
  stem: { fontSize: 18, lineHeight: 26, weight: 'regular' },
  label: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  option: { fontSize: 17, lineHeight: 24, weight: 'regular' },
  reading: { fontSize: 16, lineHeight: 25, weight: 'regular' },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  overline: { fontSize: 12, lineHeight: 16, weight: 'bold' },
} as const;

/** A smaller ratio clips the vowel marks above and below Devanagari letters. */
const DEVANAGARI_LINE_HEIGHT_RATIO = 1.6;

export type TextVariant = keyof typeof textVariants;

type TextStyleOptions = { isBold?: boolean; isDevanagari?: boolean };

export function getTextStyle(
  variant: TextVariant,
  { isBold = false, isDevanagari = false }: TextStyleOptions = {},
) {
  const { fontSize, lineHeight, weight } = textVariants[variant];
  const families = isDevanagari ? fontFamilies.devanagari : fontFamilies.latin;
  return {
    fontFamily: families[isBold && weight === 'regular' ? 'bold' : weight],
    fontSize,
    lineHeight: isDevanagari
      ? Math.ceil(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO)
      : lineHeight,
  };
}
