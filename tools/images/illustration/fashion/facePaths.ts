import { createEllipsePath } from '../pathData';
import { parsePoints, type Point } from '../points';
import type { HeadPose } from './pose';

interface EyePaths {
  /** Upper lids, or closed lids for a downward gaze. */
  lids: string;
  pupils: Point[];
}

/** Path data for a head that faces right. The crown is at y = 4, the chin at y = 144 and the neck at x = 0. */
export interface FacePaths {
  outline: string;
  /** The shadow of the jaw on the neck. */
  jawShadow: string;
  ear: string;
  cheeks: string;
  brows: string;
  /** The lines of the nose, the mouth and the inside of the ear. */
  creases: string;
  lips: string;
  beard: string;
  glasses: string;
  eyes: Record<HeadPose['gaze'], EyePaths>;
}

const OPEN_LIDS = 'M-10 76Q0 69 11 77M29 77Q36 70 44 75';
const OPEN_PROFILE_EYE: EyePaths = { lids: 'M29 76Q37 71 45 74', pupils: [[40, 77]] };

export const FACE_PATHS: Record<HeadPose['view'], FacePaths> = {
  threeQuarter: {
    outline:
      'M-38 60C-40 20-18 4 6 4C32 4 47 24 48 52Q50 64 47 75Q51 88 48 99C45 114 39 126 33 137Q28 145 17 143C-2 140-24 126-32 102Z',
    jawShadow: 'M-19 120L16 138V154Q-4 152-19 132Z',
    ear: 'M-28 80C-32 68-45 70-44 84C-43 96-37 104-29 101',
    cheeks: createEllipsePath(-5, 98, 12, 8) + createEllipsePath(42, 97, 5, 7),
    brows: 'M-12 65Q-1 58 12 63M29 63Q37 58 45 62',
    creases: 'M23 76Q25 87 31 96Q31 102 21 102M6 113Q21 121 34 113M-33 82Q-40 76-38 90',
    lips: 'M8 114Q17 111 22 113Q27 110 33 114Q30 124 22 124Q13 124 8 114Z',
    beard:
      'M-30 80L-24 78Q-20 102 2 108Q14 102 23 106Q32 102 39 108Q46 104 49 94C48 120 42 150 22 152C-4 152-32 130-30 80Z',
    glasses: createEllipsePath(0, 78, 16, 14) + createEllipsePath(39, 78, 12, 14) + 'M16 75Q22 71 27 75M-16 75L-31 72',
    eyes: {
      ahead: { lids: OPEN_LIDS, pupils: parsePoints('4,77 39,77') },
      atViewer: { lids: OPEN_LIDS, pupils: parsePoints('0,77 35,77') },
      down: { lids: 'M-10 77Q1 84 11 78M29 78Q37 83 44 77', pupils: [] },
    },
  },
  profile: {
    outline:
      'M-40 60C-40 20-16 4 10 4C36 4 50 26 52 54Q54 64 52 73Q56 85 63 95Q64 101 54 104Q54 109 56 113L52 118L54 122Q49 126 50 131Q52 143 39 144C20 142 0 130-8 108Q-36 100-40 60Z',
    jawShadow: 'M-8 108L17 136V152Q0 146-8 108Z',
    ear: 'M4 80C0 68-13 70-12 84C-11 96-5 104 3 101',
    cheeks: createEllipsePath(30, 99, 11, 8),
    brows: 'M28 64Q39 59 49 63',
    creases: 'M54 100Q49 101 49 97M52 118Q45 118 40 114M-1 82Q-8 76-6 90',
    lips: 'M42 115L55 111Q58 114 52 118Q56 121 52 124Q46 123 42 115Z',
    beard: 'M4 82L12 82Q16 104 36 109Q46 103 55 106L57 112L53 126Q60 150 40 152C14 150-4 130 4 82Z',
    glasses: createEllipsePath(52, 78, 4, 13) + 'M48 73L2 72',
    eyes: { ahead: OPEN_PROFILE_EYE, atViewer: OPEN_PROFILE_EYE, down: { lids: 'M29 77Q38 83 46 79', pupils: [] } },
  },
};
