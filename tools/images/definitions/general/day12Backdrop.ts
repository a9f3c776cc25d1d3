import { defineIllustration } from '../../illustration/defineIllustration';
import { drawSvg } from '../../illustration/svg';

/** The plain holds nothing of a known size, so only the sprites on it set the scale. */
function drawEmptyPlain(): string {
  return drawSvg(
    [
      '<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#d5dfd8"/><stop offset="0.7" stop-color="#f4ead3"/></linearGradient>',
      '<rect width="360" height="320" fill="url(#sky)"/>',
      '<circle cx="262" cy="74" r="24" fill="#e9a47c"/>',
      '<path d="M214 88h74M250 100h66M36 58h62M62 70h58" stroke="#f7f2e4" stroke-width="7" stroke-linecap="round"/>',
      '<path d="M0 232Q90 220 190 230T360 226V320H0Z" fill="#d6d6b8"/>',
      '<path d="M0 250Q110 258 210 249T360 252V320H0Z" fill="#c4c8a2"/>',
      '<path d="M0 296Q100 284 200 296T360 292V320H0Z" fill="#b1b98f"/>',
    ],
    [360, 320],
  );
}

export default [defineIllustration('general_12_plain', drawEmptyPlain, { size: [1080, 960] })];
