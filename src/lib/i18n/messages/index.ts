import { backup } from './backup';
import { camera } from './camera';
import { cases } from './cases';
import { common } from './common';
import { courses } from './courses';
import { axisNames, evenSplitSentences, learning, poleSentences } from './learning';
import { interactive } from './interactive';
import { journal } from './journal';
import { legal } from './legal';
import { lesson } from './lesson';
import { media } from './media';
import { paywall } from './paywall';
import { settings } from './settings';
import { works } from './works';

export const messages = {
  axisNames,
  backup,
  camera,
  cases,
  common,
  courses,
  evenSplitSentences,
  journal,
  learning,
  interactive,
  legal,
  lesson,
  media,
  paywall,
  poleSentences,
  settings,
  works,
};
