/** Outfit colors. Any physique can wear any kit; only women wear `top`. */
export interface Kit {
  gloves: string;
  gloveStrap: string;
  shorts: string;
  waistband: string;
  top: string;
  /** Side stripe and hem of the shorts. */
  trim: string;
  /** Edge binding of the top and ankle wraps, and one strand of the arm bands. */
  accent: string;
  ankleWraps: string;
}

export const COTTON = '#C6C5CA';
export const GOLD = '#D9AE58';
const INK = '#1D1D22';
const RED = '#C40D10';
const CRIMSON = '#A21D22';
const BLUE = '#1F4FB0';
const EMERALD = '#0F7A5A';
const TEAL = '#12899A';
const AMBER = '#D9971E';

const BASE_KIT: Kit = {
  gloves: RED,
  gloveStrap: INK,
  shorts: INK,
  waistband: INK,
  top: INK,
  trim: GOLD,
  accent: RED,
  ankleWraps: COTTON,
};

export const KITS = {
  blackAndGold: { ...BASE_KIT, gloves: AMBER, waistband: GOLD, accent: AMBER },
  crimson: { ...BASE_KIT, shorts: CRIMSON, trim: COTTON },
  crimsonAndGold: { ...BASE_KIT, shorts: CRIMSON, waistband: GOLD },
  white: { ...BASE_KIT, shorts: COTTON, waistband: RED, trim: RED },
  whiteAndGold: { ...BASE_KIT, gloves: COTTON, shorts: COTTON, waistband: GOLD, accent: AMBER },
  blue: { ...BASE_KIT, shorts: BLUE, waistband: COTTON, trim: COTTON },
  blueAndWhite: {
    ...BASE_KIT,
    gloves: BLUE,
    shorts: BLUE,
    waistband: COTTON,
    top: COTTON,
    trim: COTTON,
    accent: BLUE,
  },
  emerald: { ...BASE_KIT, gloves: COTTON, shorts: EMERALD, waistband: GOLD, accent: EMERALD },
  teal: { ...BASE_KIT, gloves: COTTON, shorts: TEAL, waistband: COTTON, trim: COTTON, accent: TEAL },
  amber: { ...BASE_KIT, gloves: AMBER, shorts: AMBER, trim: INK, accent: AMBER },
} satisfies Record<string, Kit>;

export type KitName = keyof typeof KITS;
