const USUAL_FONT_SIZE = 16;

export const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export const scaledType = ({ fontFamily, fontSize, lineHeight }, atMost = 2) => ({
  fontFamily: `${fontFamily}, serif`,
  fontSize: fontSize * Math.min(textScale, atMost),
  lineHeight: lineHeight * Math.min(textScale, atMost),
});
