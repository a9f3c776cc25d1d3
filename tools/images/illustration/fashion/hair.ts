import { mapRange } from '../../mapRange';
import { createEllipsePath } from '../pathData';
import { getPointAtAngle, type Point } from '../points';

export type HairStyle = 'bob' | 'bun' | 'curls' | 'parted' | 'cropped';

/** Path data in the coordinates of a head that faces right. `back` is behind the neck, and `front` is over the face. */
interface HairPaths {
  back: string;
  front: string;
  strands: string;
}

interface CurlArc {
  center: Point;
  radius: number;
  curlRadius: number;
  angles: [start: number, end: number];
}

function createCurlsPath({ center, radius, curlRadius, angles: [startAngle, endAngle] }: CurlArc): string {
  return mapRange(14, (_, fraction) =>
    createEllipsePath(...getPointAtAngle(center, radius, startAngle + fraction * (endAngle - startAngle)), curlRadius),
  ).join('');
}

const CURL_STRANDS =
  'M-66 24q2-12 14-12M-38-6q8-9 19-4M4-14q12-2 17 7M36 4q11 3 11 14M-76 62q-4-11 4-18M-52 56q-2-11 8-15M-20 18q6-8 15-4M-58 96q-9-5-7-15';

const THREE_QUARTER_HAIR: Record<HairStyle, HairPaths> = {
  bob: {
    back: 'M-56 56C-58 12-32-6 2-6S56 14 55 54C55 86 63 116 52 138Q0 152-54 140Z',
    front:
      'M-57 60C-59 14-32-7 2-7S58 16 53 55Q44 57 36 54L33 41L29 54Q6 58-17 55C-21 84-19 114-5 139Q-30 153-57 141C-68 120-57 92-57 60Z',
    strands: 'M4 3Q-16 16-16 44M-14 5Q-44 26-44 84M20 5Q36 18 39 42M-32 80Q-34 112-24 134',
  },
  bun: {
    back: createEllipsePath(-44, 8, 27, 25),
    front:
      'M-56 60C-58 16-30-4 2-4S57 22 49 60Q45 38 27 26C12 48-12 50-27 78Q-34 66-43 75Q-44 98-31 103L-27 112Q-55 98-56 60Z',
    strands: 'M20 8Q-22 8-46 44M18 20Q-8 36-40 54M30 12Q44 22 48 40M-62 8Q-56-10-38-9M-50 62Q-50 80-45 90',
  },
  curls: {
    back:
      createEllipsePath(-8, 54, 68) +
      createCurlsPath({ center: [-8, 54], radius: 63, curlRadius: 18, angles: [118, 385] }),
    front:
      createCurlsPath({ center: [4, 62], radius: 46, curlRadius: 14, angles: [184, 335] }) +
      createEllipsePath(0, 10, 38, 16),
    strands: CURL_STRANDS,
  },
  parted: {
    back: '',
    front:
      'M-27 114C-56 96-64 42-45 18C-34-2-8-11 16-9C40-8 58 4 57 22Q56 38 48 52L45 38Q40 44 30 46L32 40Q8 46-12 32Q-22 46-22 60L-27 82Q-34 66-43 76Q-44 98-31 103Z',
    strands: 'M-12 22Q16 34 46 24M-12 14Q14 8 42 10M-26 24Q-42 38-46 62',
  },
  cropped: {
    back: '',
    front:
      'M-27 113C-54 94-60 44-46 20C-34 0-12-6 8-6C34-6 52 8 48 44L43 31Q14 24-12 33Q-14 48-22 58L-26 84Q-34 66-43 76Q-44 98-31 103Z',
    strands: 'M-34 24q5-9 15-11M-6 12q8-7 18-5M22 14q7-3 14 2M-46 52q0-9 7-14',
  },
};

const PROFILE_HAIR: Record<HairStyle, HairPaths> = {
  bob: {
    back: '',
    front: 'M-56 62C-58 14-28-7 6-7S60 20 57 55Q38 58 17 55C10 84 12 112 24 135Q-16 152-54 136C-64 116-55 92-56 62Z',
    strands: 'M14 3Q38 16 43 46M-8 5Q-42 26-42 90M4 14Q-12 60-2 124M-24 70Q-30 104-24 132',
  },
  bun: {
    back: createEllipsePath(-56, 22, 26, 27),
    front: 'M-53 62C-54 16-24-4 8-4C32-4 50 10 51 34C34 36 22 56 6 78Q-2 66-12 76Q-14 96-24 114Q-52 96-53 62Z',
    strands: 'M38 14Q0 4-36 24M32 28Q-4 40-42 38M8 56Q-20 62-44 52M-74 20Q-70 2-52 4M-22 96Q-38 86-44 68',
  },
  curls: {
    back:
      createEllipsePath(-16, 52, 64) +
      createCurlsPath({ center: [-14, 52], radius: 60, curlRadius: 18, angles: [104, 335] }),
    front:
      createCurlsPath({ center: [32, 80], radius: 58, curlRadius: 14, angles: [156, 282] }) +
      createEllipsePath(-8, 34, 42, 38),
    strands: CURL_STRANDS,
  },
  parted: {
    back: '',
    front:
      'M-26 116C-54 94-62 44-42 18C-26-4 6-10 26-7C46-5 60 6 59 20Q57 32 48 38Q36 38 26 34Q26 50 15 60L11 86L4 84Q0 66-12 76Q-12 100-26 116Z',
    strands: 'M-22 18Q14 26 50 14M-14 8Q16 4 42 0M4 38Q-26 42-42 64',
  },
  cropped: {
    back: '',
    front:
      'M-26 114C-52 92-58 46-42 22C-28 2-6-5 14-5C36-5 50 8 49 30Q36 28 27 33Q26 50 15 58L12 86L4 84Q0 66-12 76Q-12 98-26 114Z',
    strands: 'M-30 26q5-9 15-11M-2 12q8-7 18-5M24 14q7-3 14 2M-40 58q0-9 7-14M-10 44q4-9 14-10',
  },
};

export const HAIR_PATHS = { threeQuarter: THREE_QUARTER_HAIR, profile: PROFILE_HAIR };
