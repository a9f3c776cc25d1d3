import { mapRange } from '../mapRange';
import { createPaint, createWood } from '../scene/materials';
import { createGroup, placeNode } from '../scene/nodes';
import { createBox, createLathe } from '../scene/primitives';
import type { Color, GroupNode, MeshNode, Point3 } from '../scene/types';

const SQUARE_WIDTH = 0.055;
const BASE_PROFILE = '0,0 17,0 18,1 18,5 15,8 16,11 11,16';

const PIECE_PROFILES = {
  pawn: '7,26 6,33 11,35 11,37 6,39 10,46 7,54 0,56',
  bishop: '7,30 6,46 12,48 12,50 6,53 10,62 7,72 2,78 3.5,81 0,84',
  queen: '8,36 6.5,58 14,61 14,63 8,66 8,74 14,88 9,88 4,92 4.5,96 0,99',
};

export function createChessPiece(kind: keyof typeof PIECE_PROFILES, color: Color): MeshNode {
  return createLathe(`${BASE_PROFILE} ${PIECE_PROFILES[kind]}`, createPaint(color, 0.3));
}

/** The centre of a square's top face. file and rank run from 0 to 7. */
export function getSquarePosition(file: number, rank: number): Point3 {
  return [(file - 3.5) * SQUARE_WIDTH, (rank - 3.5) * SQUARE_WIDTH, 0];
}

/** A centred board, 2 cm thick, whose top is z = 0. */
export function createChessboard(): GroupNode {
  const squares = ['#7a4e2e', '#e6c896'].map((color) =>
    createBox([SQUARE_WIDTH, SQUARE_WIDTH, 0.002], createWood(color, 0.3), { position: [0, 0, -0.002] }),
  );
  return createGroup([
    createBox([0.49, 0.49, 0.019], createWood('#5c3a22'), { position: [0, 0, -0.02] }),
    ...mapRange(64, (index) => {
      const [file, rank] = [index % 8, Math.floor(index / 8)];
      return placeNode(squares[(file + rank) % 2], getSquarePosition(file, rank));
    }),
  ]);
}
