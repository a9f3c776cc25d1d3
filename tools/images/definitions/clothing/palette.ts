export const CLOTH = {
  white: '#f6f2e9',
  cream: '#ece1c9',
  sand: '#d3bf9a',
  camel: '#bd8c52',
  mustard: '#d9a334',
  rust: '#b5532d',
  red: '#c5372c',
  brown: '#5d3d2b',
  moss: '#65704a',
  forest: '#2f4c41',
  sky: '#b2c7d9',
  denim: '#3d5c86',
  navy: '#26334f',
  grey: '#97989a',
  charcoal: '#3b3b40',
};

export const WALLS = {
  cream: '#e9e0cd',
  celadon: '#c3d1c4',
  clay: '#e0c3ad',
  blue: '#bccad4',
  stone: '#c6c0b5',
  ochre: '#e5cd98',
};
