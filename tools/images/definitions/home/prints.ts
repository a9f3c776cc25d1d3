import { createLeafPath } from '../../illustration/pathData';
import { mapRange } from '../../mapRange';
import { createFramedPrint } from '../../props/pictureFrames';
import { placeNode } from '../../scene/nodes';
import type { GroupNode, Point2 } from '../../scene/types';

const FROND = mapRange(12, (index) => {
  const y = 600 - Math.floor(index / 2) * 72;
  return `<path d="${createLeafPath([300, y], { length: 190 - index * 7, width: 52, angle: index % 2 ? -35 : -145 })}"/>`;
}).join('');

/** Artwork for paper of 600 × 750 units. */
const ARTWORKS = {
  sunset: `<circle cx="300" cy="300" r="190" fill="#d9482a"/>
    <path d="M50 520Q170 380 310 490T550 450V700H50Z" fill="#27435c"/>
    <path d="M50 620Q220 540 360 610T550 590V700H50Z" fill="#182b3d"/>`,
  frond: `<g fill="#4f6f45">${FROND}<path d="M296 690V200h8V690Z${createLeafPath([300, 230], { length: 140, width: 48, angle: -90 })}"/></g>`,
  arches: `<g fill="none" stroke-width="62"><path d="M110 650V330a190 190 0 0 1 380 0V650" stroke="#c2562e"/>
    <path d="M185 650V330a115 115 0 0 1 230 0V650" stroke="#e0a636"/>
    <path d="M260 650V330a40 40 0 0 1 80 0V650" stroke="#e6c2a4"/></g>`,
  moon: `<path d="M50 50H550V700H50Z" fill="#27435c"/><circle cx="380" cy="230" r="90" fill="#f2e2b6"/>
    <path d="M50 560Q200 420 330 540T550 520V700H50Z" fill="#6f96a0"/>`,
  pear: `<path d="M300 200c70 0 60 110 110 190c70 120 10 240-110 240s-180-120-110-240c50-80 40-190 110-190Z" fill="#dba632"/>
    <path d="M300 205q0-60 30-90" fill="none" stroke="#4a3320" stroke-width="14"/>`,
};

/** A framed 4:5 print for a wall at y = 0, centred on [x, z]. */
export function createWallPrint(artwork: keyof typeof ARTWORKS, width: number, [x, z]: Point2): GroupNode {
  return placeNode(createFramedPrint([width, width * 1.25], ARTWORKS[artwork]), [x, 0, z]);
}
