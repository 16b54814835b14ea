/** Shared by the grid and the days above it, so that a week's columns line up. */
export const metrics = {
  day: {margin: 20, axisWidth: 64, endPadding: 12},
  week: {margin: 8, axisWidth: 44, endPadding: 6},
};

/** A place in a column, in points. */
export interface Frame {
  top: number;
  height: number;
}
