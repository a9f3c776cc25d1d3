import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { defineIllustration } from '../../illustration/defineIllustration';
import { FINAL_DIRECTORY } from '../../output/writeImage';

/** A three-by-three sheet of this course's images, which must be rendered first. names omit the course prefix. */
function drawImageSheet(names: string[]): string {
  const cells = names.map((name) => {
    const imageUrl = pathToFileURL(path.join(FINAL_DIRECTORY, `general_${name}.webp`));
    return `<img src="${imageUrl}" width="328" height="418" style="object-fit:cover">`;
  });
  return `<div style="display:grid;grid-template-columns:repeat(3,1fr);gap:16px;padding:32px;background:#f4f0e6">${cells.join('')}</div>`;
}

export default [
  defineIllustration('general_21_blue_and_orange', () =>
    drawImageSheet([
      '01_table',
      '04_sails',
      '07_lanterns',
      '14_parasols',
      '20_leaf',
      '04_cabin',
      '11_red_cup',
      '14_offset_door',
      '16_plates',
    ]),
  ),
  defineIllustration('general_21_dark_set', () =>
    drawImageSheet([
      '08_jug',
      '07_lanterns',
      '18_night',
      '14_jetty',
      '03_dusk',
      '08_dark',
      '02_pears',
      '04_cabin',
      '01_table',
    ]),
  ),
  defineIllustration('general_21_light_set', () =>
    drawImageSheet([
      '08_pale',
      '09_lake',
      '06_rounded',
      '10_mobile',
      '03_soft',
      '18_pavilion',
      '12_rock_with_boats',
      '16_clustered',
      '03_garden_wall',
    ]),
  ),
  defineIllustration('general_21_openings', () =>
    drawImageSheet([
      '13_moon_gate',
      '11_arcade',
      '06_bridge',
      '14_centred_door',
      '12_arch',
      '13_window',
      '06_rounded',
      '07_lanterns',
      '13_house',
    ]),
  ),
];
