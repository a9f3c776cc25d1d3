import {
  drawBranch,
  drawLake,
  drawMeadow,
  drawRain,
  drawSky,
  drawSnowfield,
  drawWaves,
} from '../../illustration/cutPaper/backdrops';
import { createHouseFigure, createUmbrellaFigure } from '../../illustration/cutPaper/belongings';
import {
  createBear,
  createBird,
  createFox,
  createHeron,
  createPersimmonFigure,
} from '../../illustration/cutPaper/characters';
import { defineCollage, drawThread, placeFigure } from '../../illustration/cutPaper/drawing';
import { createPearFigure, createPineTree } from '../../illustration/cutPaper/nature';
import { type Bounds, drawComicPage } from '../../illustration/cutPaper/panels';
import { PAPER } from '../../illustration/cutPaper/pieces';

const FULL_VIEW: Bounds = [0, 0, 360, 450];

function drawPersimmonStory(): string[] {
  const orchard = [drawMeadow(), drawBranch(150), placeFigure(createPersimmonFigure(), 250, 164, 1.5)];
  return drawComicPage(2, FULL_VIEW, [
    [...orchard, placeFigure(createFox({ gazeAngle: -60 }), 130, 410, 1.45)],
    [...orchard, placeFigure(createFox({ mood: 'stern', pose: 'leaping' }), 190, 346, 1.45, { rotation: -42 })],
    [
      drawSky(PAPER.sky),
      placeFigure(createBird({ mood: 'stern', gazeAngle: 40, hasRaisedWings: true }), 226, 270, 2.9, {
        isFlipped: true,
      }),
      placeFigure(createFox({ mood: 'surprised', gazeAngle: -35 }), 70, 590, 2.6, { rotation: -14 }),
    ],
    [
      drawMeadow(PAPER.peach),
      drawBranch(150),
      placeFigure(createFox({ mood: 'happy' }), 84, 406, 1.45),
      placeFigure(createPearFigure(), 196, 416, 1.5),
      placeFigure(createBird({ mood: 'happy' }), 292, 412, 1.45, { isFlipped: true }),
    ],
  ]);
}

function drawShower(): string {
  return drawMeadow('#8fa3ad') + drawRain();
}

function drawUmbrellaStory(ending: string[]): string[] {
  const umbrella = createUmbrellaFigure();
  return drawComicPage(2, FULL_VIEW, [
    [
      drawShower(),
      placeFigure(umbrella, 160, 350, 2.3, { rotation: 6 }),
      placeFigure(createBird({ mood: 'happy' }), 186, 410, 1.7),
    ],
    [
      drawShower(),
      drawThread('M10 150q70-30 130-6M0 210q60-24 110-8M30 96q60-26 130-8', PAPER.white, 4),
      placeFigure(umbrella, 160, 320, 2.3, { rotation: 36 }),
      placeFigure(createBird({ mood: 'surprised', gazeAngle: -60 }), 122, 408, 1.7, { rotation: 16 }),
    ],
    [
      drawShower(),
      placeFigure(umbrella, 250, 70, 0.9, { rotation: 104 }),
      placeFigure(createBird({ mood: 'worried', gazeAngle: -55 }), 96, 414, 1.35),
    ],
    ending,
  ]);
}

function drawShelterEnding(): string[] {
  return [
    drawShower(),
    placeFigure(createBear({ mood: 'happy', armAngles: [112, 4] }), 110, 418, 1.9),
    placeFigure(createBird({ mood: 'happy' }), 252, 416, 1.3, { isFlipped: true }),
  ];
}

function drawBoatEnding(): string[] {
  return [
    drawLake('#8fa3ad'),
    drawRain(),
    placeFigure(createFox({ mood: 'happy' }), 170, 352, 1.6),
    placeFigure(createUmbrellaFigure(), 170, 152, 3, { rotation: 180 }),
    drawWaves(384, PAPER.blue),
  ];
}

function drawUnfinishedStory(): string[] {
  return drawComicPage(2, FULL_VIEW, [
    [
      drawSnowfield(),
      drawThread('M220 410q30-30 60-6t90-10', PAPER.red, 6),
      placeFigure(createHeron({ gazeAngle: 56 }), 120, 410, 1.55),
    ],
    [
      drawSnowfield(),
      placeFigure(createPineTree(), 70, 366, 1.7),
      drawThread('M-10 400q80 40 130 10c50-40-50-50-20-10s150 30 270-6', PAPER.red, 6),
      placeFigure(createHeron({ gazeAngle: 34 }), 210, 400, 1.35, { rotation: 12 }),
    ],
    [
      drawSnowfield(),
      placeFigure(createHouseFigure(), 250, 380, 2.4, { color: PAPER.blue }),
      drawThread('M-10 404q90 36 170 14t90-40', PAPER.red, 6),
      placeFigure(createHeron({ mood: 'surprised', gazeAngle: 20 }), 64, 404, 1.15),
    ],
    [drawSky(PAPER.cream), drawThread('M130 170c0-70 110-70 104 0c-4 44-56 44-54 100M180 312v4', PAPER.red, 12)],
  ]);
}

export default [
  defineCollage('visual_story_14_persimmon', drawPersimmonStory),
  defineCollage('visual_story_14_shelter', () => drawUmbrellaStory(drawShelterEnding())),
  defineCollage('visual_story_14_boat', () => drawUmbrellaStory(drawBoatEnding())),
  defineCollage('visual_story_14_thread', drawUnfinishedStory),
];
