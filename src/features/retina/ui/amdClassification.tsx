import { createCalculatorScreen } from '../../../components/calculator/CalculatorScreen';
import {
  createChoiceField,
  EYE_FIELD,
} from '../../../components/calculator/fields';
import { createLevelDrawing } from '../../../components/result/createLevelDrawing';
import { DataTableView } from '../../../components/ui/DataTableView';
import { listOptions } from '../../../components/ui/option';
import { formatResultTitle } from '../../../core/resultTitle';
import { AMD_LEVEL_IDS, AMD_LEVELS, classifyAmd } from '../core/amd';
import { AMD_METHOD, AMD_SCOPE, AMD_TABLE } from '../core/methods';
import { MaculaPicture, type LateSigns } from './FundusPictures';

const DRUSEN_OPTIONS = [
  { value: 'none', label: 'None', description: 'No drusen' },
  { value: 'small', label: 'Small', description: '63 µm or less' },
  { value: 'medium', label: 'Medium', description: 'Over 63, up to 125 µm' },
  { value: 'large', label: 'Large', description: 'Over 125 µm' },
] as const;

const LATE_SIGN_OPTIONS = listOptions<LateSigns>({
  none: 'Neither',
  atrophy: 'Geographic atrophy',
  neovascular: 'Neovascular',
  both: 'Both',
});

const SCALE_LABELS = [
  'No\nchange',
  'Normal\nageing',
  'Early',
  'Inter-\nmediate',
  'Late',
];
const CARDS = { appearance: 'cards', columnCount: 2 } as const;

export default createCalculatorScreen({
  method: AMD_METHOD,
  fields: {
    eye: EYE_FIELD,
    largestDrusen: createChoiceField({
      ...CARDS,
      label: 'Largest drusen',
      options: DRUSEN_OPTIONS.map(option => ({
        ...option,
        picture: <MaculaPicture drusen={option.value} />,
      })),
    }),
    pigment: createChoiceField({
      ...CARDS,
      label: 'Pigmentary abnormality',
      options: [
        { value: 'absent', label: 'Absent', picture: <MaculaPicture /> },
        {
          value: 'present',
          label: 'Present',
          picture: <MaculaPicture hasPigment />,
        },
      ],
    }),
    lateSigns: createChoiceField({
      ...CARDS,
      label: 'Atrophy or neovascular disease',
      options: LATE_SIGN_OPTIONS.map(option => ({
        ...option,
        picture: <MaculaPicture lateSigns={option.value} />,
      })),
    }),
  },
  calculate({ eye, largestDrusen, pigment, lateSigns }) {
    const level = classifyAmd({
      largestDrusen,
      hasPigmentaryAbnormality: pigment === 'present',
      hasAtrophyOrNeovascularization: lateSigns !== 'none',
    });
    if (level === null) {
      return {
        summary: {
          title: formatResultTitle('Beckman level', eye),
          value: 'Not classified',
          description:
            'A pigmentary abnormality without medium or large drusen fits no level of this classification.',
          notes: [AMD_SCOPE],
        },
      };
    }
    const levelIndex = AMD_LEVEL_IDS.indexOf(level);
    return {
      summary: {
        title: formatResultTitle('Findings fit', eye),
        value: AMD_LEVELS[level].name,
        description: AMD_LEVELS[level].findings,
        drawings: [
          createLevelDrawing(
            SCALE_LABELS,
            levelIndex,
            `Level ${levelIndex + 1} of 5`,
          ),
        ],
        notes: [AMD_SCOPE],
      },
    };
  },
  renderReference: () => <DataTableView table={AMD_TABLE} />,
});
