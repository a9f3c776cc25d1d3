import { common } from './common';
import { courses } from './courses';
import { legal } from './legal';
import { lesson } from './lesson';
import { paywall } from './paywall';

export const messages = {
  common,
  courses,
  legal,
  lesson,
  paywall,
};
