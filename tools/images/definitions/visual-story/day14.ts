import { drawLake, drawMeadow, drawSnowfield } from '../../illustration/cutPaper/backdrops';
import { cutBear, cutBird, cutFox, cutHeron, cutPersimmon } from '../../illustration/cutPaper/characters';
import { drawComicPage } from '../../illustration/cutPaper/comicPage';
import { defineCollage } from '../../illustration/cutPaper/defineCollage';
import { placeFigure } from '../../illustration/cutPaper/figure';
import { cutPear, cutPineTree } from '../../illustration/cutPaper/nature';
import { cutHouse, cutUmbrella } from '../../illustration/cutPaper/objects';
import { PAPER } from '../../illustration/cutPaper/palette';
import { drawBranch, drawPointedWaves, drawRain, drawSky } from '../../illustration/cutPaper/scenery';
import { FULL_VIEW } from '../../illustration/cutPaper/viewport';
import { drawStroke } from '../../illustration/svg';

function drawPersimmonStory(): string[] {
  const orchard = [drawMeadow(), drawBranch(150), placeFigure(cutPersimmon(), { x: 250, y: 164, scale: 1.5 })];
  return drawComicPage(2, FULL_VIEW, [
    [...orchard, placeFigure(cutFox({ gazeAngle: -60 }), { x: 130, y: 410, scale: 1.45 })],
    [
      ...orchard,
      placeFigure(cutFox({ mood: 'stern', pose: 'leaping' }), { x: 190, y: 346, scale: 1.45, rotation: -42 }),
    ],
    [
      drawSky(PAPER.sky),
      placeFigure(cutBird({ mood: 'stern', gazeAngle: 40, hasRaisedWings: true }), {
        x: 226,
        y: 270,
        scale: 2.9,
        isFlipped: true,
      }),
      placeFigure(cutFox({ mood: 'surprised', gazeAngle: -35 }), { x: 70, y: 590, scale: 2.6, rotation: -14 }),
    ],
    [
      drawMeadow(PAPER.peach),
      drawBranch(150),
      placeFigure(cutFox({ mood: 'happy' }), { x: 84, y: 406, scale: 1.45 }),
      placeFigure(cutPear(), { x: 196, y: 416, scale: 1.5 }),
      placeFigure(cutBird({ mood: 'happy' }), { x: 292, y: 412, scale: 1.45, isFlipped: true }),
    ],
  ]);
}

function drawRainyMeadow(): string {
  return drawMeadow('#8fa3ad') + drawRain();
}

function drawUmbrellaStory(ending: string[]): string[] {
  const umbrella = cutUmbrella();
  return drawComicPage(2, FULL_VIEW, [
    [
      drawRainyMeadow(),
      placeFigure(umbrella, { x: 160, y: 350, scale: 2.3, rotation: 6 }),
      placeFigure(cutBird({ mood: 'happy' }), { x: 186, y: 410, scale: 1.7 }),
    ],
    [
      drawRainyMeadow(),
      drawStroke('M10 150q70-30 130-6M0 210q60-24 110-8M30 96q60-26 130-8', { color: PAPER.white, width: 4 }),
      placeFigure(umbrella, { x: 160, y: 320, scale: 2.3, rotation: 36 }),
      placeFigure(cutBird({ mood: 'surprised', gazeAngle: -60 }), { x: 122, y: 408, scale: 1.7, rotation: 16 }),
    ],
    [
      drawRainyMeadow(),
      placeFigure(umbrella, { x: 250, y: 70, scale: 0.9, rotation: 104 }),
      placeFigure(cutBird({ mood: 'worried', gazeAngle: -55 }), { x: 96, y: 414, scale: 1.35 }),
    ],
    ending,
  ]);
}

function drawShelterEnding(): string[] {
  return [
    drawRainyMeadow(),
    placeFigure(cutBear({ mood: 'happy', armAngles: [112, 4] }), { x: 110, y: 418, scale: 1.9 }),
    placeFigure(cutBird({ mood: 'happy' }), { x: 252, y: 416, scale: 1.3, isFlipped: true }),
  ];
}

function drawBoatEnding(): string[] {
  return [
    drawLake('#8fa3ad'),
    drawRain(),
    placeFigure(cutFox({ mood: 'happy' }), { x: 170, y: 352, scale: 1.6 }),
    placeFigure(cutUmbrella(), { x: 170, y: 152, scale: 3, rotation: 180 }),
    drawPointedWaves(PAPER.blue, { crestY: 384, depth: 12, wavelength: 48 }),
  ];
}

function drawUnfinishedStory(): string[] {
  return drawComicPage(2, FULL_VIEW, [
    [
      drawSnowfield(),
      drawStroke('M220 410q30-30 60-6t90-10', { color: PAPER.red, width: 6 }),
      placeFigure(cutHeron({ gazeAngle: 56 }), { x: 120, y: 410, scale: 1.55 }),
    ],
    [
      drawSnowfield(),
      placeFigure(cutPineTree(), { x: 70, y: 366, scale: 1.7 }),
      drawStroke('M-10 400q80 40 130 10c50-40-50-50-20-10s150 30 270-6', { color: PAPER.red, width: 6 }),
      placeFigure(cutHeron({ gazeAngle: 34 }), { x: 210, y: 400, scale: 1.35, rotation: 12 }),
    ],
    [
      drawSnowfield(),
      placeFigure(cutHouse(), { x: 250, y: 380, scale: 2.4, color: PAPER.blue }),
      drawStroke('M-10 404q90 36 170 14t90-40', { color: PAPER.red, width: 6 }),
      placeFigure(cutHeron({ mood: 'surprised', gazeAngle: 20 }), { x: 64, y: 404, scale: 1.15 }),
    ],
    [
      drawSky(PAPER.cream),
      drawStroke('M130 170c0-70 110-70 104 0c-4 44-56 44-54 100M180 312v4', { color: PAPER.red, width: 12 }),
    ],
  ]);
}

export default [
  defineCollage('visual_story_14_persimmon', drawPersimmonStory),
  defineCollage('visual_story_14_shelter', () => drawUmbrellaStory(drawShelterEnding())),
  defineCollage('visual_story_14_boat', () => drawUmbrellaStory(drawBoatEnding())),
  defineCollage('visual_story_14_thread', drawUnfinishedStory),
];
