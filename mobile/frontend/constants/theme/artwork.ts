/** Drawings stand on the header's blue in both schemes, so their colors do not change with it. */
export const artwork = {
  white: '#FFFFFF',
  wall: '#DCEBFF',
  shade: '#A9CDFB',
  sky: '#66B2FF',
  navy: '#0A2F66',
  lamp: '#FCD34D',
  coral: '#FB8A6B',
  skin: '#B9794F',
  mint: '#6EE7B7',
  lawn: '#34D399',
  leaf: '#10B981',
} as const;
