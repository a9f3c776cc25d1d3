import { definePlate } from '../../illustration/plates/definePlate';
import { createBands, createCenteredSquare } from '../../illustration/plates/motifs';

const TERRACOTTA = '#b8623a';

export default [
  definePlate('colour_cover', [
    ...createBands([
      ['#dba542', 1],
      ['#2c4866', 1],
    ]),
    createCenteredSquare(TERRACOTTA, 450, 240),
    createCenteredSquare(TERRACOTTA, 900, 240),
  ]),
];
