import type { Person } from './body';
import type { ArmPose } from './pose';

/** The x of the elbow of a hanging arm. */
function getElbowX({ shoulder, waist, limbScale }: Person): number {
  return Math.max(shoulder + 14, waist + 30 * limbScale);
}

function getHangingJoints(person: Person): ReturnType<ArmPose['getJoints']> {
  const elbowX = getElbowX(person) - 6;
  return { elbow: [elbowX, 420], wrist: [Math.max(elbowX - 4, person.hip + 14), 594] };
}

export const ARM_POSES = {
  hanging: { getJoints: getHangingJoints, hand: 'open' },
  hangingBehind: { getJoints: getHangingJoints, hand: 'open', isBehindTorso: true },
  onHip: {
    getJoints: (person) => ({
      elbow: [getElbowX(person) + 70, 372],
      wrist: [(person.waist + person.hip) / 2 + 26, 462],
    }),
    hand: 'open',
  },
  inPocket: {
    getJoints: (person) => ({ elbow: [getElbowX(person) + 34, 408], wrist: [person.hip - 8, 552] }),
    hand: 'inPocket',
  },
  behindBack: {
    getJoints: (person) => ({ elbow: [getElbowX(person) + 14, 412], wrist: [person.hip * 0.45, 530] }),
    hand: 'closed',
    isBehindTorso: true,
  },
  carrying: {
    getJoints: (person) => ({ elbow: [getElbowX(person) + 16, 420], wrist: [getElbowX(person) + 38, 594] }),
    hand: 'closed',
  },
  swingingBack: {
    getJoints: (person) => ({ elbow: [getElbowX(person) + 34, 414], wrist: [getElbowX(person) + 56, 588] }),
    hand: 'open',
  },
  swingingForward: {
    getJoints: (person) => ({ elbow: [getElbowX(person) - 10, 420], wrist: [getElbowX(person) + 76, 572] }),
    hand: 'open',
    isBehindTorso: true,
  },
  holdingOut: {
    getJoints: (person) => ({ elbow: [getElbowX(person) + 8, 424], wrist: [getElbowX(person) + 126, 356] }),
    hand: 'closed',
    isBehindTorso: true,
  },
  flat: {
    getJoints: (person) => ({ elbow: [getElbowX(person) + 22, 415], wrist: [getElbowX(person) + 34, 590] }),
    hand: 'open',
  },
} satisfies Record<string, ArmPose>;
