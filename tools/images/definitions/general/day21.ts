import { defineIllustration } from '../../illustration/defineIllustration';
import { drawImageGrid } from '../../illustration/imageGrid';

/** A three-by-three sheet of this course's images. names omit the course prefix. */
function drawImageSheet(names: string[]): string {
  const imageIds = names.map((name) => `general_${name}`);
  return drawImageGrid(imageIds, { columnCount: 3, gap: 16, padding: 32, background: '#f4f0e6' });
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
