import type { College } from '@quadhop/contract';
import { describe, type Term } from './describe';
import { lettersOf } from './words';

export interface Entry extends Omit<ReturnType<typeof describe>, 'terms' | 'wholes' | 'slips'> {
  at: number;
  college: College;
}

export interface Word {
  text: string;
  letters: number;
  /** Worked out when first needed. */
  sound?: string;
  uses: (Term & { entry: Entry })[];
}

export class CollegeIndex {
  readonly colleges: College[] = [];
  readonly words = new Map<string, Word>();
  readonly wordsByInitial = new Map<string, Word[]>();
  readonly wordsByLength = new Map<number, Word[]>();
  readonly wholes = new Map<string, { entry: Entry; bonus: number }[]>();
  readonly namesByLength = new Map<number, { entry: Entry; name: string; bonus: number }[]>();

  add(college: College): void {
    const { terms, wholes, slips, ...shape } = describe(college);
    const entry = { ...shape, college, at: this.colleges.push(college) - 1 };
    for (const [text, { weight, covers }] of terms) this.word(text).uses.push({ entry, weight, covers });
    for (const [text, bonus] of wholes) append(this.wholes, text, { entry, bonus });
    for (const [name, bonus] of slips) append(this.namesByLength, name.length, { entry, name, bonus });
  }

  private word(text: string): Word {
    const known = this.words.get(text);
    if (known) return known;
    const word = { text, letters: lettersOf(text), uses: [] };
    this.words.set(text, word);
    append(this.wordsByInitial, text.charAt(0), word);
    append(this.wordsByLength, text.length, word);
    return word;
  }
}

function append<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value) {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** Small enough that a slow phone draws and takes keys between two slices. */
const COLLEGES_PER_SLICE = 100;

export async function buildIndex(colleges: readonly College[]): Promise<CollegeIndex> {
  const index = new CollegeIndex();
  for (const college of colleges) {
    index.add(college);
    if (index.colleges.length % COLLEGES_PER_SLICE === 0) await new Promise((resume) => setTimeout(resume));
  }
  return index;
}
