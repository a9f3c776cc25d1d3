import { SHADE_COLOR } from './drawPanel';

/** How far a shadow on the floor extends to the right and towards the wall, per unit of the caster's height. */
const FLOOR_SHEAR = 0.55;
const FLOOR_DEPTH = 0.5;

/** Draws `elements`, which stand at feetY, over a shadow that crosses the floor and continues up the wall at floorY. */
export function drawWithCastShadow(elements: string, feetY: number, floorY: number): string {
  // The shadow of this height of the caster falls on the foot of the wall.
  const cornerHeight = (feetY - floorY) / FLOOR_DEPTH;
  const floorTransform = `translate(0 ${feetY}) matrix(1 0 ${-FLOOR_SHEAR} ${FLOOR_DEPTH} 0 0) translate(0 ${-feetY})`;
  const wallTransform = `translate(${cornerHeight * FLOOR_SHEAR} ${cornerHeight * (1 - FLOOR_DEPTH)})`;
  const contactTransform = `translate(0 ${feetY + 6}) scale(1 0.25) translate(0 ${-feetY})`;
  return `<filter id="shadow" color-interpolation-filters="sRGB">
      <feFlood flood-color="${SHADE_COLOR}" flood-opacity=".13"/>
      <feComposite in2="SourceAlpha" operator="in"/><feGaussianBlur stdDeviation="5"/></filter>
    <clipPath id="wall"><rect width="100%" height="${floorY}"/></clipPath>
    <clipPath id="floor"><rect y="${floorY}" width="100%" height="100%"/></clipPath>
    <clipPath id="contact"><rect y="${feetY - 14}" width="100%" height="100%"/></clipPath>
    <g filter="url(#shadow)">
      <g clip-path="url(#wall)"><use href="#caster" transform="${wallTransform}"/></g>
      <g clip-path="url(#floor)"><use href="#caster" transform="${floorTransform}"/></g>
      <g clip-path="url(#contact)"><use href="#caster" transform="${contactTransform}"/></g>
    </g>
    <g id="caster">${elements}</g>`;
}
