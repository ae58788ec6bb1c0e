import { memo, useId, type ReactElement } from 'react';
import {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import {
  flattenShapes,
  getScaleFactors,
  type Gradient,
  type Paint,
  type Shape,
  type Shapes,
  type Transform,
} from '../core/drawing/shapes';

function formatTransform(transform: Transform): string {
  const { offset = [0, 0], rotationDeg = 0 } = transform;
  return `translate(${offset.join(' ')}) rotate(${rotationDeg}) scale(${getScaleFactors(transform).join(' ')})`;
}

function renderGradient(gradient: Gradient, id: string): ReactElement {
  const stops = gradient.stops.map(({ offset, color, opacity }, index) => (
    <Stop key={index} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  if (gradient.kind === 'linear') {
    const [x1, y1] = gradient.from;
    const [x2, y2] = gradient.to;
    return (
      <LinearGradient
        key={id}
        id={id}
        gradientUnits="userSpaceOnUse"
        {...{ x1, y1, x2, y2 }}
      >
        {stops}
      </LinearGradient>
    );
  }
  const [cx, cy] = gradient.center;
  return (
    <RadialGradient
      key={id}
      id={id}
      gradientUnits="userSpaceOnUse"
      cx={cx}
      cy={cy}
      r={gradient.radius}
    >
      {stops}
    </RadialGradient>
  );
}

/** Renders drawing data inside an Svg. Equal gradients share one definition. */
function ShapeElements({ shapes }: { shapes: Shapes }): ReactElement {
  const idPrefix = useId().replace(/\W/g, '');
  const definitions: ReactElement[] = [];
  const gradientIds = new Map<string, string>();

  function addDefinition(
    renderDefinition: (id: string) => ReactElement,
  ): string {
    const id = `${idPrefix}-${definitions.length}`;
    definitions.push(renderDefinition(id));
    return id;
  }

  function resolvePaint(paint: Paint = 'none'): string {
    if (typeof paint === 'string') {
      return paint;
    }
    const key = JSON.stringify(paint);
    const id =
      gradientIds.get(key) ??
      addDefinition(newId => renderGradient(paint, newId));
    gradientIds.set(key, id);
    return `url(#${id})`;
  }

  function renderShape(shape: Shape, index: number): ReactElement {
    if (shape.kind === 'path') {
      return (
        <Path
          key={index}
          d={shape.path}
          fill={resolvePaint(shape.fill)}
          fillOpacity={shape.opacity}
          {...(shape.stroke && {
            stroke: resolvePaint(shape.stroke),
            strokeOpacity: shape.opacity,
            strokeWidth: shape.strokeWidth,
            strokeDasharray: shape.dashLength && [
              shape.dashLength,
              shape.dashLength,
            ],
            strokeLinecap: 'round',
            strokeLinejoin: 'round',
          })}
        />
      );
    }
    const children = flattenShapes(shape.children).map(renderShape);
    if (shape.kind === 'transform') {
      return (
        <G key={index} transform={formatTransform(shape.transform)}>
          {children}
        </G>
      );
    }
    const clipId = addDefinition(id => (
      <ClipPath key={id} id={id}>
        <Path d={shape.path} />
      </ClipPath>
    ));
    return (
      <G key={index} clipPath={`url(#${clipId})`}>
        {children}
      </G>
    );
  }

  const elements = flattenShapes(shapes).map(renderShape);
  return (
    <>
      <Defs>{definitions}</Defs>
      {elements}
    </>
  );
}

export const ShapeRenderer = memo(ShapeElements);
