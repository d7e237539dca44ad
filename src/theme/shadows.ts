export const SHADOWS = {
  card: '0 1px 3px rgba(17, 24, 39, 0.08)',
  /** For the last row of a virtualized card: it casts nothing on the row above. */
  cardBottom: '0 2px 2px -1px rgba(17, 24, 39, 0.08)',
  bar: '0 -2px 16px rgba(17, 24, 39, 0.1)',
  floating: '0 6px 20px rgba(17, 24, 39, 0.22)',
};
