import { cases } from './cases';
import { common } from './common';
import { courses } from './courses';
import { axisNames, evenSplitSentences, learning, poleSentences } from './learning';
import { interactive } from './interactive';
import { legal } from './legal';
import { lesson } from './lesson';
import { media } from './media';
import { paywall } from './paywall';

export const messages = {
  axisNames,
  cases,
  common,
  courses,
  evenSplitSentences,
  learning,
  interactive,
  legal,
  lesson,
  media,
  paywall,
  poleSentences,
};
