/** Body shape, skin and hair of each fighter. Morph names are file names in the mesh directory's `targets`. */
export interface Physique {
  sex: 'male' | 'female';
  morphs: Record<string, number>;
  skinColor: string;
  hairColor: string;
  /** `length` is in metres; `elevation` is the bun's angle above the back of the head, in degrees. */
  hairstyle: { type: 'crop'; length: number } | { type: 'bun'; elevation: number };
}

function createLimbMorphs(weight: number): Record<string, number> {
  const muscles = ['upperarm', 'upperarm-shoulder', 'lowerarm', 'upperleg', 'lowerleg'];
  return Object.fromEntries(
    muscles.flatMap((muscle) => ['l', 'r'].map((side) => [`${side}-${muscle}-muscle-incr`, weight])),
  );
}

const MALE_MORPHS = {
  'universal-male-young-maxmuscle-averageweight': 0.75,
  'universal-male-young-maxmuscle-minweight': 0.25,
  'male-young-maxmuscle-averageweight-idealproportions': 0.8,
  'stomach-tone-incr': 0.7,
  'torso-muscle-pectoral-incr': 0.2,
  'measure-upperarm-length-incr': 0.45,
  'measure-neck-height-decr': 0.35,
  'measure-neck-circ-incr': 0.4,
  'measure-waist-circ-incr': 0.4,
  'measure-hips-circ-decr': 0.2,
  'chin-width-incr': 0.25,
  'chin-prominent-incr': 0.25,
  'head-fat-decr': 0.4,
  'eyebrows-left-down': 0.6,
  'eyebrows-right-down': 0.6,
  'mouth-compression': 0.1,
  ...createLimbMorphs(0.35),
};

const FEMALE_MORPHS = {
  'universal-female-young-maxmuscle-averageweight': 0.9,
  'universal-female-young-maxmuscle-minweight': 0.1,
  'female-young-maxmuscle-averageweight-idealproportions': 0.8,
  'stomach-tone-incr': 0.35,
  'measure-upperarm-length-incr': 0.45,
  'torso-muscle-dorsi-decr': 0.5,
  'torso-vshape-decr': 0.2,
  'female-young-maxmuscle-averageweight-maxcup-maxfirmness': 0.2,
  'head-oval': 0.3,
  'head-fat-decr': 0.3,
  'eyebrows-left-down': 0.4,
  'eyebrows-right-down': 0.4,
  'mouth-corner-puller': 0.15,
  'mouth-compression': 0.15,
  'nipple-point-decr': 1,
  'nipple-size-decr': 1,
  'breast-point-decr': 0.8,
  ...createLimbMorphs(0.25),
};

/** `faceBlend` weights MakeHuman's three base shapes and sums to 1. */
function createShape(
  sex: Physique['sex'],
  faceBlend: Partial<Record<'african' | 'asian' | 'caucasian', number>>,
) {
  const morphs: Record<string, number> = { ...(sex === 'male' ? MALE_MORPHS : FEMALE_MORPHS) };
  for (const [name, weight] of Object.entries(faceBlend)) morphs[`${name}-${sex}-young`] = weight;
  return { sex, morphs };
}

export const PHYSIQUES = {
  maleLight: {
    ...createShape('male', { asian: 0.1, caucasian: 0.9 }),
    skinColor: '#C6957B',
    hairColor: '#4A3020',
    hairstyle: { type: 'crop', length: 0.02 },
  },
  maleTan: {
    ...createShape('male', { asian: 0.55, caucasian: 0.45 }),
    skinColor: '#B07E62',
    hairColor: '#1B1615',
    hairstyle: { type: 'crop', length: 0.024 },
  },
  maleBrown: {
    ...createShape('male', { african: 0.15, asian: 0.65, caucasian: 0.2 }),
    skinColor: '#9A6848',
    hairColor: '#171313',
    hairstyle: { type: 'crop', length: 0.016 },
  },
  maleDark: {
    ...createShape('male', { african: 0.75, caucasian: 0.25 }),
    skinColor: '#734B36',
    hairColor: '#131011',
    hairstyle: { type: 'crop', length: 0.008 },
  },
  femaleLight: {
    ...createShape('female', { asian: 0.3, caucasian: 0.7 }),
    skinColor: '#C8987E',
    hairColor: '#4B2C1C',
    hairstyle: { type: 'bun', elevation: 46 },
  },
  femaleTan: {
    ...createShape('female', { asian: 0.75, caucasian: 0.25 }),
    skinColor: '#B88665',
    hairColor: '#1E1715',
    hairstyle: { type: 'bun', elevation: 22 },
  },
  femaleBrown: {
    ...createShape('female', { african: 0.45, asian: 0.15, caucasian: 0.4 }),
    skinColor: '#986547',
    hairColor: '#191313',
    hairstyle: { type: 'bun', elevation: 46 },
  },
  femaleDark: {
    ...createShape('female', { african: 0.75, caucasian: 0.25 }),
    skinColor: '#7A4F38',
    hairColor: '#141011',
    hairstyle: { type: 'bun', elevation: 60 },
  },
} satisfies Record<string, Physique>;

export type PhysiqueName = keyof typeof PHYSIQUES;
