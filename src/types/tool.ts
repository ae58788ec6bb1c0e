import type { ComponentType } from 'react';

import type { IconSource } from './icon';
import type { Subspecialty } from './records';

export type CategoryId =
  | 'acuity'
  | 'contrastColor'
  | 'binocular'
  | 'fixation'
  | 'camera'
  | 'cataract'
  | 'cornea'
  | 'refraction'
  | 'strabismus'
  | 'children'
  | 'thyroid'
  | 'glaucoma'
  | 'retina'
  | 'teaching';

export type ToolKind =
  'chart' | 'test' | 'camera' | 'calculator' | 'reference' | 'media';

/** Values that a tool opens with. For a calculator: field name to field text. */
export type ToolParams = Readonly<Record<string, string>>;

export interface ToolScreenProps {
  tool: ToolDefinition;
  params: ToolParams;
}

/** Content inside a tool that search finds, such as a teaching topic. */
export interface SearchEntry {
  title: string;
  keywords: readonly string[];
  params: ToolParams;
}

export interface ToolDefinition {
  /** Stored in favourites and saved results, so it never changes. */
  id: string;
  title: string;
  /** Replaces `title` on a favourite tile when `title` is over about 14 characters. */
  shortTitle?: string;
  /** One line under the title, of about 32 characters at most. */
  summary: string;
  category: CategoryId;
  kind: ToolKind;
  subspecialties: readonly Subspecialty[];
  /** Position in "For you", from 1, for each subspecialty that features the tool. */
  featuredRanks?: Partial<Record<Subspecialty, number>>;
  /** Search terms that the title does not contain. */
  keywords: readonly string[];
  icon: IconSource;
  searchEntries?: readonly SearchEntry[];
  /** Called on first open, so that start-up evaluates no tool screen. */
  loadScreen: () => Promise<{ default: ComponentType<ToolScreenProps> }>;
}
