export const colors = {
  page: "#FFFAFC",
  surface: "#FFFFFF",
  blush: "#F7CCC3",
  row: "#FDECEA",
  input: "#F5F5F5",
  idle: "#EAE9E9",
  ink: "#000000",
  onInk: "#FFFAFC",
  muted: "#5F5552",
  accent: "#8F3F30",
  border: "#8C807C",
  danger: "#8C1D18",
  scrim: "#00000073",
  clear: "transparent",
};

/** Text and gradient of a badge or banner. */
export const tones = {
  good: { text: "#1E5631", fill: ["#DDEFDF", "#CDE8D2"] },
  warn: { text: "#6B4500", fill: ["#FCE8BE", "#FADDA0"] },
  bad: { text: "#8C1D18", fill: ["#FBDCDC", "#F8CDCD"] },
  quiet: { text: colors.muted, fill: [colors.input, "#F1F0F0"] },
};

export const fonts = { regular: "NotoSerif_400Regular", bold: "NotoSerif_700Bold" };

const style = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const typography = {
  display: style(fonts.bold, 35, 44),
  title: style(fonts.bold, 30, 38),
  heading: style(fonts.bold, 25, 32),
  subheading: style(fonts.bold, 20, 27),
  large: style(fonts.regular, 19, 26),
  strong: style(fonts.bold, 16, 22),
  body: style(fonts.regular, 16, 23),
  smallStrong: style(fonts.bold, 14, 20),
  small: style(fonts.regular, 14, 20),
  captionStrong: style(fonts.bold, 12, 17),
  caption: style(fonts.regular, 12, 17),
};

export const radii = { control: 10, card: 15, header: 20, sheet: 40, round: 999 };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 };

export const sizes = { target: 44, control: 52, icon: 24, thumb: 72, smallThumb: 52, dock: 76, column: 720 };

export const opacity = { pressed: 0.6, disabled: 0.45 };
