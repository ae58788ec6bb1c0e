import { createContext } from 'react';

import type { FieldTexts } from './field';

/** Every field's text, for an input that follows other answers. Its consumers render on each keystroke. */
export const FieldTextsContext = createContext<FieldTexts>({});
