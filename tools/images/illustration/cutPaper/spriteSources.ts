import type { Language } from '../../imageDefinition';
import { cutBear, cutBird, cutFox, cutHeron } from './characters';
import { createPaperFigure, createSilhouette, type PaperFigure } from './figure';
import {
  cutBirchTrunk,
  cutCloud,
  cutDaisy,
  cutDisc,
  cutPear,
  cutPearCore,
  cutPineTree,
  cutPointedRock,
  cutRoundRock,
  cutRoundTree,
  cutSplash,
} from './nature';
import { cutBoat, cutHouse, cutKite, cutUmbrella } from './objects';
import { PAPER } from './palette';
import { cutCrescent, cutEllipse, cutStrip } from './pieces';

export interface SpriteSource {
  figure: PaperFigure;
  label: Record<Language, string>;
}

function createSource(figure: PaperFigure, en: string, zh: string): SpriteSource {
  return { figure, label: { en, zh } };
}

export const SPRITE_SOURCES: Record<string, SpriteSource> = {
  bird: createSource(cutBird(), 'Pip', '小柿'),
  bird_asleep: createSource(cutBird({ mood: 'asleep' }), 'Pip, asleep', '睡着的小柿'),
  bird_happy: createSource(cutBird({ mood: 'happy', hasRaisedWings: true }), 'Pip, delighted', '开心的小柿'),
  bird_surprised: createSource(cutBird({ mood: 'surprised', hasRaisedWings: true }), 'Pip, startled', '吃惊的小柿'),
  bear: createSource(cutBear(), 'Mo', '阿墨'),
  bear_asleep: createSource(cutBear({ mood: 'asleep' }), 'Mo, asleep', '睡着的阿墨'),
  bear_surprised: createSource(cutBear({ mood: 'surprised', armAngles: [215, -35] }), 'Mo, startled', '吃惊的阿墨'),
  fox: createSource(cutFox(), 'Zig', '尖尖'),
  fox_leaping: createSource(cutFox({ mood: 'happy', pose: 'leaping' }), 'Zig, leaping', '跳起来的尖尖'),
  heron: createSource(cutHeron(), 'Reed', '阿芦'),
  bird_silhouette: createSource(createSilhouette(cutBird({ hasRaisedWings: true })), 'Pip’s silhouette', '小柿的剪影'),
  bear_silhouette: createSource(createSilhouette(cutBear({ armAngles: [130, -10] })), 'Mo’s silhouette', '阿墨的剪影'),
  fox_silhouette: createSource(createSilhouette(cutFox()), 'Zig’s silhouette', '尖尖的剪影'),
  heron_silhouette: createSource(createSilhouette(cutHeron()), 'Reed’s silhouette', '阿芦的剪影'),
  round_rock: createSource(cutRoundRock(), 'Round rock', '圆石头'),
  pointed_rock: createSource(cutPointedRock(), 'Pointed rock', '尖石头'),
  tree: createSource(cutRoundTree(), 'Round tree', '圆圆的树'),
  pine: createSource(cutPineTree(), 'Pine', '松树'),
  trunk: createSource(cutBirchTrunk(240), 'Birch trunk', '白桦树干'),
  cloud: createSource(cutCloud(), 'Cloud', '云'),
  disc: createSource(cutDisc(), 'Sun or moon', '太阳或月亮'),
  daisy: createSource(cutDaisy(), 'Daisy', '雏菊'),
  pear: createSource(cutPear(), 'Pear', '梨'),
  pear_core: createSource(cutPearCore(), 'Pear core', '梨核'),
  splash: createSource(cutSplash(), 'Splash', '水花'),
  kite: createSource(cutKite(), 'Kite', '风筝'),
  umbrella: createSource(cutUmbrella(), 'Umbrella', '伞'),
  boat: createSource(cutBoat(), 'Boat', '小船'),
  house: createSource(cutHouse(), 'House', '房子'),
  dot: createSource(createPaperFigure(PAPER.ink, [cutEllipse([0, 0], [15, 17])]), 'Dot', '圆点'),
  curve: createSource(createPaperFigure(PAPER.ink, [cutCrescent([0, 0], { radius: 38, depth: 30 })]), 'Curve', '弯线'),
  dash: createSource(createPaperFigure(PAPER.ink, [cutStrip([-24, 0], [24, 0], 10)]), 'Dash', '短线'),
};
