import { CHICK, OWL } from './birds';
import type { Character } from './character';
import { BEE, ROBOT } from './hoverers';
import { BUNNY, KITTEN, PUPPY } from './pets';
import { FROG, OCTOPUS } from './waterAnimals';

/** Neighbours differ in colour, so that each change of character catches the eye. */
export const CHARACTERS: readonly Character[] = [
  CHICK,
  OCTOPUS,
  FROG,
  KITTEN,
  ROBOT,
  PUPPY,
  OWL,
  BEE,
  BUNNY,
];

/** An unknown id gives the first character. */
export function getCharacter(id: string): Character {
  return CHARACTERS.find(character => character.id === id) ?? CHICK;
}

export function getNextCharacter(character: Character): Character {
  return CHARACTERS[CHARACTERS.indexOf(character) + 1] ?? CHICK;
}
