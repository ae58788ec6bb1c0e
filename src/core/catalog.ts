import type { IconSource } from '../types/icon';
import type { Profession, Subspecialty } from '../types/records';
import type { CategoryId, ToolDefinition } from '../types/tool';

export interface Category {
  id: CategoryId;
  title: string;
  description: string;
  icon: IconSource;
}

export const CATEGORIES: readonly Category[] = [
  {
    id: 'acuity',
    title: 'Visual acuity',
    description: 'True-size charts for every age',
    icon: { fillPath: 'M4 4h16v3.2H7.2v3.2H20v3.2H7.2v3.2H20V20H4Z' },
  },
  {
    id: 'contrastColor',
    title: 'Contrast, colour and macula',
    description: 'Function beyond acuity',
    icon: 'contrast-outline',
  },
  {
    id: 'binocular',
    title: 'Binocular vision',
    description: 'Tests for red/green glasses',
    icon: 'glasses-outline',
  },
  {
    id: 'fixation',
    title: 'Fixation and lights',
    description: 'Targets, drum and blue light',
    icon: 'flashlight-outline',
  },
  {
    id: 'camera',
    title: 'Camera measurements',
    description: 'Gaze, lids, posture and distance',
    icon: 'camera-outline',
  },
  {
    id: 'cataract',
    title: 'Cataract',
    description: 'Lens power and toric alignment',
    icon: 'aperture-outline',
  },
  {
    id: 'cornea',
    title: 'Cornea and anterior segment',
    description: 'Ectasia risk, norms and grading',
    icon: 'layers-outline',
  },
  {
    id: 'refraction',
    title: 'Refraction',
    description: 'Prescriptions and additions',
    icon: 'disc-outline',
  },
  {
    id: 'strabismus',
    title: 'Strabismus',
    description: 'Patterns, prisms and surgical tables',
    icon: 'move-outline',
  },
  {
    id: 'children',
    title: 'Children',
    description: 'Amblyopia, glasses and prematurity',
    icon: 'happy-outline',
  },
  {
    id: 'thyroid',
    title: 'Thyroid eye disease',
    description: 'Activity and severity scores',
    icon: 'pulse-outline',
  },
  {
    id: 'glaucoma',
    title: 'Glaucoma',
    description: 'Pressure and the angle',
    icon: 'speedometer-outline',
  },
  {
    id: 'retina',
    title: 'Retina',
    description: 'Grading scales',
    icon: 'git-network-outline',
  },
  {
    id: 'teaching',
    title: 'Patient teaching',
    description: 'Pictures that explain a condition',
    icon: 'images-outline',
  },
];

export const SUBSPECIALTY_LABELS: Record<Subspecialty, string> = {
  general: 'General',
  pediatrics: 'Paediatrics',
  strabismus: 'Strabismus',
  cornea: 'Cornea/refractive',
  cataract: 'Cataract',
  oculoplastics: 'Oculoplastics',
  glaucoma: 'Glaucoma',
  retina: 'Retina',
};

export const PROFESSION_LABELS: Record<Profession, string> = {
  ophthalmologist: 'Ophthalmologist',
  optometrist: 'Optometrist',
  orthoptist: 'Orthoptist',
  other: 'Other',
};

const MIN_FEATURED_COUNT = 4;

export interface ForYouTools {
  /** The requested subspecialty, or `general` when no tool is tagged with it. */
  subspecialty: Subspecialty;
  featuredTools: ToolDefinition[];
  allTools: ToolDefinition[];
}

export function selectForYouTools(
  tools: readonly ToolDefinition[],
  requestedSubspecialty: Subspecialty,
): ForYouTools {
  const hasTools = tools.some(tool =>
    tool.subspecialties.includes(requestedSubspecialty),
  );
  const subspecialty = hasTools ? requestedSubspecialty : 'general';
  const getRank = (tool: ToolDefinition): number =>
    tool.featuredRanks?.[subspecialty] ?? Number.MAX_SAFE_INTEGER;
  const allTools = tools
    .filter(tool => tool.subspecialties.includes(subspecialty))
    .sort((first, second) => getRank(first) - getRank(second));
  const rankedCount = allTools.filter(
    tool => tool.featuredRanks?.[subspecialty],
  ).length;
  return {
    subspecialty,
    allTools,
    featuredTools: allTools.slice(0, Math.max(rankedCount, MIN_FEATURED_COUNT)),
  };
}

/** The categories that hold at least one of `tools`, in display order. */
export function groupByCategory(
  tools: readonly ToolDefinition[],
): { category: Category; tools: ToolDefinition[] }[] {
  return CATEGORIES.map(category => ({
    category,
    tools: tools.filter(tool => tool.category === category.id),
  })).filter(group => group.tools.length > 0);
}
