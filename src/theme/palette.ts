// Every colour of the interface. Tailwind's configuration reads this file on
// Node, so it imports nothing. A role named `limeSoft` is the class `bg-lime-soft`.

/** The same in both themes. Text and icons on a fill are `night`. */
export const brand = {
  lime: '#BCDC64',
  sky: '#5BC8FF',
  orange: '#FF9134',
  pink: '#FF86A2',
  violet: '#A3A3F4',
  yellow: '#FED376',
  iris: '#7676EE',
  night: '#16181B',
  snow: '#FFFFFF',
};

const light = {
  ...brand,
  page: '#F4F4F5',
  card: '#FFFFFF',
  cardEdge: '#FFFFFF',
  hairline: '#E4E4E8',
  fieldEdge: '#C9CACE',
  toggleTrack: brand.night,
  toggleThumb: brand.lime,
  ink: '#16181B',
  onInk: '#FFFFFF',
  quiet: '#55575C',
  /** The palest text that reaches 4.5:1 on a card, for empty fields. */
  prompt: '#73757A',
  /** Idle icons and marks: 3:1, so not for text. */
  faint: '#84868B',
  link: '#5454A9',
  danger: '#B43938',
  success: '#1E6F41',
  warning: '#8C501D',
  // Soft fills follow the theme, so `ink` and `quiet` text stay readable on them.
  limeSoft: '#E0EFB8',
  skySoft: '#CBEDFF',
  orangeSoft: '#FFE3CB',
  pinkSoft: '#FFDCE4',
  violetSoft: '#D5D5FA',
  yellowSoft: '#FFF0CF',
  dangerSoft: '#FDE7E6',
};

export type ColorRole = keyof typeof light;
export type Colors = Record<ColorRole, string>;

const dark: Colors = {
  ...brand,
  page: '#1B1D21',
  card: '#2A2D33',
  cardEdge: '#3A3D44',
  hairline: '#3A3D44',
  fieldEdge: '#53565E',
  toggleTrack: brand.lime,
  toggleThumb: brand.night,
  ink: '#FFFFFF',
  onInk: '#16181B',
  quiet: '#AAABAD',
  prompt: '#94969B',
  faint: '#8A8C91',
  link: '#A3A3F4',
  danger: '#FE8A89',
  success: '#79DBA3',
  warning: '#FFB577',
  limeSoft: '#374223',
  skySoft: '#1F4054',
  orangeSoft: '#52351E',
  pinkSoft: '#55303B',
  violetSoft: '#37375F',
  yellowSoft: '#483C21',
  dangerSoft: '#4E2A2D',
};

export const palette = {light, dark};
