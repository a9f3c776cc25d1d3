import { drawFilledShapes, fillPath } from '../filledShape';
import { drawSvgLayer } from './html';
import { INK } from './palette';

/** A sky with clouds above two ranges of hills that stand on horizonY, for a lesson image. */
export function drawDistantHills(horizonY: number): string {
  const clouds = fillPath(
    ['M40 120q24-48 80-36q44-62 112-22q60-8 78 58Z', 'M760 96q20-36 62-26q40-44 92-12q48-4 62 38Z'],
    INK.white,
  );
  const farHills = fillPath(`M0 ${horizonY - 150}q140-130 330-20t400-10t350-50V${horizonY}H0Z`, '#a9c2bd');
  const nearHills = fillPath(`M0 ${horizonY - 90}q180-50 400 40t680-70V${horizonY}H0Z`, '#7fa08a');
  return drawSvgLayer(drawFilledShapes([clouds, farHills, nearHills]), {
    background: `linear-gradient(#a5c9dc, #f3eedd ${horizonY - 100}px)`,
  });
}
