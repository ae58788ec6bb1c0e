import { render, screen } from '@testing-library/react-native';

import { TOPICS } from '../core/topicCatalog';
import { TOPIC_CONTENTS } from '../core/topicContents';
import { FULL_VIEWPORT } from '../core/viewport';
import { PictureLayer } from './PictureLayer';

/** The native components that react-native-svg renders alike on Android and iOS. */
const ALLOWED_TYPES = [
  'View',
  'RNSVGSvgView',
  'RNSVGGroup',
  'RNSVGDefs',
  'RNSVGPath',
  'RNSVGClipPath',
  'RNSVGLinearGradient',
  'RNSVGRadialGradient',
  'RNSVGText',
  'RNSVGTSpan',
];

function listNodes(node) {
  return typeof node === 'string'
    ? []
    : [node, ...(node.children ?? []).flatMap(listNodes)];
}

function listViolations(nodes) {
  const definitionIds = nodes.map(({ props }) => props.name).filter(Boolean);
  return nodes.flatMap(({ type, props }) =>
    [
      !ALLOWED_TYPES.includes(type) && 'unsupported element',
      (props.filter || props.mask) && 'filter or mask',
      (props.opacity ?? 1) !== 1 && 'layer opacity',
      (props.fx !== props.cx || props.fy !== props.cy) &&
        'gradient focal point',
      props.gradientTransform && 'gradient transform',
      props.name &&
        definitionIds.indexOf(props.name) !==
          definitionIds.lastIndexOf(props.name) &&
        'duplicate id',
      [props.clipPath, props.fill?.brushRef, props.stroke?.brushRef].some(
        id => id && !definitionIds.includes(id),
      ) && 'undefined id',
    ]
      .filter(Boolean)
      .map(violation => `${type}: ${violation}`),
  );
}

it.each(TOPICS)(
  'draws $id with only the SVG features that both phones support',
  ({ id }) => {
    for (const view of TOPIC_CONTENTS[id].views) {
      render(
        <PictureLayer
          picture={view.draw(0.5)}
          showsLabels
          viewport={FULL_VIEWPORT}
          sizeDp={320}
          strokes={[]}
        />,
      );
      const nodes = listNodes(screen.toJSON());

      expect(nodes.map(({ type }) => type)).toContain('RNSVGRadialGradient');
      expect(listViolations(nodes)).toEqual([]);
      screen.unmount();
    }
  },
);
